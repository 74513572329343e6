import type { ScreenRegistry } from '../../navigation/ScreenRegistry';

export type MapParams = {
  ChooseTown: undefined;
};

export const mapScreens: Partial<ScreenRegistry<MapParams>> = {};
