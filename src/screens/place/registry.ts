import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import { PlaceDetailScreen } from './PlaceDetailScreen';
import { PlaceMapScreen } from './PlaceMapScreen';
import { SavedWatersScreen } from './SavedWatersScreen';

export type PlaceParams = {
  PlaceDetail: { placeId: string };
  PlaceMap: { placeId: string };
  SavedWaters: undefined;
};

export const placeScreens: ScreenRegistry<PlaceParams> = {
  PlaceDetail: PlaceDetailScreen,
  PlaceMap: PlaceMapScreen,
  SavedWaters: SavedWatersScreen,
};
