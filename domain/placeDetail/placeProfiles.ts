import type { LawActivity } from '../laws/lawSection';
import type { PlaceType } from '../places/place';

export const nearbyGroups = {
  launches: { layers: ['water_access'], count: 3 },
  bait: { layers: ['baitfish_retailer'], count: 2 },
  waters: { layers: ['stocked_water', 'special_law_water'], count: 3 },
  taggingStations: { layers: ['tagging_station'], count: 2 },
  gameProcessors: { layers: ['game_processor'], count: 2 },
} as const satisfies Record<string, { layers: PlaceType[]; count: number }>;

export type NearbyGroupName = keyof typeof nearbyGroups;

interface PlaceProfile {
  category: 'water' | 'publicSite' | 'business';
  /** The activity whose general law applies at the place. */
  activity: LawActivity;
  /** What a visitor needs next. */
  nearby: NearbyGroupName[];
}

export const placeProfiles: Record<PlaceType, PlaceProfile> = {
  stocked_water: { category: 'water', activity: 'fish', nearby: ['launches', 'bait'] },
  special_law_water: { category: 'water', activity: 'fish', nearby: ['launches', 'bait'] },
  water_access: { category: 'publicSite', activity: 'boat', nearby: ['waters', 'bait'] },
  wma: { category: 'publicSite', activity: 'hunt', nearby: ['taggingStations', 'gameProcessors'] },
  baitfish_retailer: { category: 'business', activity: 'fish', nearby: ['waters', 'launches'] },
  tagging_station: { category: 'business', activity: 'hunt', nearby: ['gameProcessors'] },
  game_processor: { category: 'business', activity: 'hunt', nearby: ['taggingStations'] },
};
