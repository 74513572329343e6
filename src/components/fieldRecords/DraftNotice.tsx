import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../domain/format/formatDate';
import { region } from '../../../region/region';
import { useServices } from '../../hooks/useServices';
import { joinFacts } from '../../i18n/describePlace';
import { describePosition } from '../../i18n/describePosition';
import type { Draft } from '../../services/field/drafts/draft';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import type { DraftEditor } from './useDraft';

/** Says why a form opened filled in: it corrects a rejected item, or resumes a saved draft. */
export function DraftNotice<T extends Draft>({ editor }: { editor: DraftEditor<T> }) {
  const { t } = useTranslation();
  const { outbox } = useServices().field;
  const [isConfirming, setIsConfirming] = useState(false);
  const restart = useMutation({ mutationFn: editor.restartDraft });

  const { correctedId, occurredAt, position } = editor.draft;
  const reason = correctedId && outbox.findItem(correctedId)?.reason;
  if (reason) {
    return <Notice tone="caution" title={t('outbox.draft.rejectionTitle')} message={reason} />;
  }
  if (!editor.isResumed) return null;

  const facts = joinFacts([
    formatDateTime(occurredAt, region.timeZone),
    position && describePosition(position),
  ]);

  return (
    <>
      <Notice
        icon="history"
        title={t('outbox.draft.title')}
        message={t('outbox.draft.message', { facts })}
        action={{ label: t('outbox.draft.startOver'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('outbox.draft.confirmTitle')}
        message={t('outbox.draft.confirmMessage')}
        confirmLabel={t('outbox.draft.confirm')}
        error={restart.error}
        onConfirm={restart.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
