import type { ScreenRegistry } from '../../navigation/ScreenRegistry';

export type StoreParams = {
  Store: { activity: 'fish' | 'hunt' | 'trap' } | undefined;
  Orders: undefined;
};

export const storeScreens: Partial<ScreenRegistry<StoreParams>> = {};
