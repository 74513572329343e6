import type { ScreenRegistry } from '../../navigation/ScreenRegistry';

export type PlaceParams = {
  PlaceDetail: { placeId: string };
  SavedWaters: undefined;
};

export const placeScreens: Partial<ScreenRegistry<PlaceParams>> = {};
