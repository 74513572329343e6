import type { ScreenRegistry } from '../../navigation/ScreenRegistry';

export type WalletParams = {
  LicenseDetail: { licenseId: string };
};

export const walletScreens: Partial<ScreenRegistry<WalletParams>> = {};
