import { TURKEY_SPECIES, type Product } from '../../../domain/store/product';
import type { HubName } from '../../navigation/routes';
import { hubColors } from '../../theme';
import type { IconName } from '../common/Icon';

const activityIcons: Record<Product['activity'], IconName> = {
  fish: 'fish',
  hunt: 'bow-arrow',
  combination: 'pine-tree',
  trap: 'paw',
  boat: 'sail-boat',
  ride: 'snowmobile',
};

/** The hub whose color and drawing stand for each activity. */
export const activityHubs: Record<Product['activity'], HubName> = {
  fish: 'fish',
  hunt: 'hunt',
  combination: 'explore',
  trap: 'explore',
  boat: 'rideAndBoat',
  ride: 'rideAndBoat',
};

export function getProductIcon({ activity, species }: Pick<Product, 'activity' | 'species'>) {
  return species === TURKEY_SPECIES ? 'turkey' : activityIcons[activity];
}

export function getProductColor({ activity }: Pick<Product, 'activity'>): string {
  return hubColors[activityHubs[activity]].ground;
}
