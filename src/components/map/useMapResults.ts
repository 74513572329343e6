import { useMemo } from 'react';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { useOrigin } from '../../hooks/useOrigin';
import { usePlaces } from '../../hooks/usePlaces';
import { useToday } from '../../hooks/useToday';
import type { EmptyStateProps } from '../common/EmptyState';
import { buildNoMatchPrompt } from './buildNoMatchPrompt';
import { useDownloadPrompt } from './useDownloadPrompt';
import { useMapChoices } from './useMapChoices';
import { useOriginPrompt } from './useOriginPrompt';
import { useSearchArea } from './useSearchArea';

const NO_MATCHES: PlaceMatch[] = [];

export type MapResults = ReturnType<typeof useMapResults>;

/** What the Map tab shows, as pins, as tray cards and as a list. */
export function useMapResults() {
  const places = usePlaces();
  const { origin } = useOrigin();
  const today = useToday();
  const { choices, updateChoices } = useMapChoices();
  const area = useSearchArea(origin, choices.radiusKm);
  const originPrompt = useOriginPrompt();
  const downloadPrompt = useDownloadPrompt(places);
  const index = places.data;
  const { center } = area;
  const matches = useMemo(
    () => index?.findPlaces({ ...choices, origin, center, today }) ?? NO_MATCHES,
    [index, choices, origin, center, today],
  );

  function choosePrompt(): EmptyStateProps | null {
    if (!index && places.error) return downloadPrompt;
    if (!center) return originPrompt;
    if (!index) return downloadPrompt;
    if (matches.length > 0) return null;
    const [nearestMatch] = index.findNearest({ ...choices, origin: center, today }, 1);
    return buildNoMatchPrompt(nearestMatch, {
      choices,
      updateChoices,
      searchAround: area.searchAround,
    });
  }

  /** `prompt` replaces the cards and the rows when there is nothing to list. */
  return { places, origin, area, matches, prompt: choosePrompt() };
}
