import { z } from 'zod';

export const lawActivities = ['fish', 'hunt', 'trap', 'boat', 'ride'] as const;

export type LawActivity = (typeof lawActivities)[number];

export const lawSectionSchema = z.object({
  id: z.string(),
  activity: z.enum(lawActivities),
  title: z.string(),
  body: z.string(),
  /** Empty for a general, statewide section. */
  placeIds: z.array(z.string()),
  seasonYear: z.int(),
});

export type LawSection = z.infer<typeof lawSectionSchema>;

export function isSpecialLaw(section: LawSection): boolean {
  return section.placeIds.length > 0;
}
