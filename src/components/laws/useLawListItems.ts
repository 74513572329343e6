import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear } from '../../../domain/dates/calendarDate';
import { createLawSearch, type LawMatch } from '../../../domain/laws/createLawSearch';
import { groupBySeason, sortBySeason } from '../../../domain/laws/lawSeasons';
import type { LawActivity, LawSection } from '../../../domain/laws/lawSection';
import { splitWords } from '../../../domain/text/normalizeText';
import { usePlaces } from '../../hooks/usePlaces';
import { useToday } from '../../hooks/useToday';

export interface LawFilters {
  activity?: LawActivity;
  query?: string;
}

type LawListItem = { heading: string } | LawMatch;

interface LawList {
  items: LawListItem[];
  prefixes: string[];
  /** How many sections match the query under any activity. Null without a query. */
  totalMatchCount: number | null;
}

/** Without a query, sections under their season's heading. With one, the matches, best first. */
export function useLawListItems(
  sections: LawSection[] | undefined,
  { activity, query = '' }: LawFilters,
): LawList {
  const { t } = useTranslation();
  const places = usePlaces().data?.places;
  const year = getYear(useToday());
  const hasQuery = splitWords(query).length > 0;

  // Indexing reads every word of every section, so it waits for the first keystroke.
  const getSearch = useMemo(() => {
    let search: ReturnType<typeof createLawSearch> | undefined;
    return () => (search ??= createLawSearch(sortBySeason(sections ?? [], year), places ?? []));
  }, [sections, places, year]);

  return useMemo(() => {
    const isInActivity = (section: LawSection) => !activity || section.activity === activity;
    if (!hasQuery) {
      const items = groupBySeason(sections?.filter(isInActivity) ?? [], year).flatMap(group => [
        {
          heading: t(group.isSpecial ? 'laws.specialHeading' : 'laws.generalHeading', {
            year: group.seasonYear,
          }),
        },
        ...group.sections.map(section => ({ section, places: [] })),
      ]);
      return { items, prefixes: [], totalMatchCount: null };
    }

    const { matches, prefixes } = getSearch()(query);
    const shownMatches = matches.filter(match => isInActivity(match.section));
    const heading = t('laws.matchCount', { count: shownMatches.length });
    const items = shownMatches.length > 0 ? [{ heading }, ...shownMatches] : [];
    return { items, prefixes, totalMatchCount: matches.length };
  }, [sections, activity, hasQuery, query, getSearch, year, t]);
}
