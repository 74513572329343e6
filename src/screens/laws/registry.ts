import type { LawActivity } from '../../../domain/laws/lawSection';
import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import { ActivityLawsScreen } from './ActivityLawsScreen';
import { LawMapScreen } from './LawMapScreen';
import { LawSectionScreen } from './LawSectionScreen';

export type LawParams = {
  ActivityLaws: { activity: LawActivity };
  /** `prefixes` carries the highlights of a search. */
  LawSection: { sectionId: string; prefixes?: string[] };
  LawMap: { sectionId: string };
};

export const lawScreens: ScreenRegistry<LawParams> = {
  ActivityLaws: ActivityLawsScreen,
  LawSection: LawSectionScreen,
  LawMap: LawMapScreen,
};
