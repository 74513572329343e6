import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import { LicenseDetailScreen } from './LicenseDetailScreen';

export type WalletParams = {
  LicenseDetail: { licenseId: string };
};

export const walletScreens: ScreenRegistry<WalletParams> = { LicenseDetail: LicenseDetailScreen };
