import type { ScreenRegistry } from '../../navigation/ScreenRegistry';

export type LawParams = {
  LawSection: { sectionId: string };
};

export const lawScreens: Partial<ScreenRegistry<LawParams>> = {};
