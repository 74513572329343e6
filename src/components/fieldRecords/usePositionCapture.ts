import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Position } from '../../../domain/geo/position';
import { useServices } from '../../hooks/useServices';
import { capturePosition, type PositionProblem } from '../../services/field/drafts/capturePosition';
import type { Draft } from '../../services/field/drafts/draft';
import type { DraftEditor } from './useDraft';

/**
 * Sets a draft's position from GPS or a pin. GPS starts by itself for a new draft only: the phone
 * may have moved since a resumed draft was started.
 */
export function usePositionCapture(editor: DraftEditor<Draft>) {
  const { device } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<PositionProblem | null>(null);
  const activeRequest = useRef<AbortController | null>(null);

  async function requestFix(saveChanges: (changes: Partial<Draft>) => void): Promise<void> {
    const request = new AbortController();
    activeRequest.current = request;
    setIsLocating(true);
    setProblem(null);
    const result = await capturePosition(device);
    if (request.signal.aborted) return;
    setIsLocating(false);
    if ('problem' in result) setProblem(result.problem);
    else saveChanges(result);
  }

  const locateNewDraft = useEffectEvent(() => {
    if (!editor.isResumed && !editor.draft.position) void requestFix(editor.prefillDraft);
  });

  useEffect(() => {
    locateNewDraft();
    return () => activeRequest.current?.abort();
  }, []);

  return {
    isLocating,
    problem,
    requestGpsPosition: () => void requestFix(editor.editDraft),

    /** A fix that arrives later does not replace the pin. */
    dropPin(position: Position): void {
      activeRequest.current?.abort();
      setIsLocating(false);
      setProblem(null);
      editor.editDraft({ position: { ...position, accuracyMeters: null } });
    },
  };
}
