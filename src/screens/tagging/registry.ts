import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import { MyHarvestsScreen } from './MyHarvestsScreen';
import { TagDetailScreen } from './TagDetailScreen';
import { TagTurkeyScreen } from './TagTurkeyScreen';

export type TaggingParams = {
  /** `correctedId` names a rejected tag to correct. */
  TagTurkey: { correctedId: string } | undefined;
  TagDetail: { tagId: string };
  MyHarvests: undefined;
};

export const taggingScreens: ScreenRegistry<TaggingParams> = {
  TagTurkey: TagTurkeyScreen,
  TagDetail: TagDetailScreen,
  MyHarvests: MyHarvestsScreen,
};
