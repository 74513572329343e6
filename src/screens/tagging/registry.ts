import type { ScreenRegistry } from '../../navigation/ScreenRegistry';

export type TaggingParams = {
  TagTurkey: undefined;
  MyHarvests: undefined;
};

export const taggingScreens: Partial<ScreenRegistry<TaggingParams>> = {};
