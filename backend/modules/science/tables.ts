export interface ScienceTables {
  taxa: { id: number; scientificName: string; commonName: string | null };
  projects: {
    id: string;
    title: string;
    description: string;
    /** Empty when the project takes any species. */
    taxonIds: number[];
    active: boolean;
  };
}
