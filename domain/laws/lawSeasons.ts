import { isSpecialLaw, type LawSection } from './lawSection';

export interface LawGroup {
  seasonYear: number;
  isSpecial: boolean;
  sections: LawSection[];
}

/** `currentYear` first, since the agency may publish next season early; then newest first. */
export function sortBySeason(sections: readonly LawSection[], currentYear: number): LawSection[] {
  const isCurrent = (section: LawSection) => Number(section.seasonYear === currentYear);
  return [...sections].sort(
    (first, second) => isCurrent(second) - isCurrent(first) || second.seasonYear - first.seasonYear,
  );
}

/** Each season's general law, then its special laws. Sections keep their order within a group. */
export function groupBySeason(sections: readonly LawSection[], currentYear: number): LawGroup[] {
  const years = new Set(sortBySeason(sections, currentYear).map(section => section.seasonYear));
  return [...years]
    .flatMap(seasonYear =>
      [false, true].map(isSpecial => ({
        seasonYear,
        isSpecial,
        sections: sections.filter(
          section => section.seasonYear === seasonYear && isSpecialLaw(section) === isSpecial,
        ),
      })),
    )
    .filter(group => group.sections.length > 0);
}
