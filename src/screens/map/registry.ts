import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import { ChooseTownScreen } from './ChooseTownScreen';

export type MapParams = {
  ChooseTown: undefined;
};

export const mapScreens: ScreenRegistry<MapParams> = { ChooseTown: ChooseTownScreen };
