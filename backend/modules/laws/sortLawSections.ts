import { isSpecialLaw, lawActivities, type LawSection } from '../../../domain/laws/lawSection';

/** Puts "Zone 2" before "Zone 10". */
const titleCollator = new Intl.Collator('en', { numeric: true });

/** Reading order. It is total, so that every server copy computes the same ETag. */
export function sortLawSections(sections: readonly LawSection[]): LawSection[] {
  return [...sections].sort(
    (first, second) =>
      Number(isSpecialLaw(first)) - Number(isSpecialLaw(second)) ||
      lawActivities.indexOf(first.activity) - lawActivities.indexOf(second.activity) ||
      titleCollator.compare(first.title, second.title) ||
      second.seasonYear - first.seasonYear ||
      (first.id < second.id ? -1 : 1),
  );
}
