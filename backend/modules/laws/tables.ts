import type { LawSection } from '../../../domain/laws/lawSection';

export interface LawTables {
  lawSections: Omit<LawSection, 'placeIds'>;
  lawSectionPlaces: { lawSectionId: string; placeId: string };
}
