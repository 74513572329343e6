import type { ScreenRegistry } from '../../navigation/ScreenRegistry';

export type ScienceParams = {
  Projects: undefined;
  MyObservations: undefined;
};

export const scienceScreens: Partial<ScreenRegistry<ScienceParams>> = {};
