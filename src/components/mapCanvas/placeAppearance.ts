import type { PinAppearance } from '../../../map/protocol';
import { colors, placeColors } from '../../theme/colors';

/** The icon and disc color of each place type, for pins and for `IconDisc`. */
export const placeAppearance: PinAppearance = {
  stocked_water: { icon: 'fish', color: placeColors.stocked_water },
  special_law_water: { icon: 'scale-balance', color: placeColors.special_law_water },
  water_access: { icon: 'kayaking', color: placeColors.water_access },
  wma: { icon: 'pine-tree', color: placeColors.wma },
  baitfish_retailer: { icon: 'hook', color: placeColors.baitfish_retailer },
  tagging_station: { icon: 'tag', color: placeColors.tagging_station },
  game_processor: { icon: 'food-steak', color: placeColors.game_processor },
};

/** The ring of a recently stocked water. It must show on the light map and on dark panels. */
export const freshnessColor = colors.offline;
