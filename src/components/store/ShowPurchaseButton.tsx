import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../domain/store/order';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { useOpenTab } from '../../navigation/useOpenTab';
import type { Action } from '../common/Action';
import { Button } from '../common/Button';

/** Opens what a paid order issued: its decal, its one license, or else the wallet. */
export function ShowPurchaseButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const licenses = usePersistedValue(useServices().store.licenses.cache)?.data;
  const onlyLine = order.lines.length === 1 ? order.lines[0] : undefined;
  const vehicleId = onlyLine?.vehicleId;
  const licenseId = licenses?.find(license => license.number === onlyLine?.number)?.id;

  function getAction(): Action {
    if (vehicleId) {
      return {
        label: t('store.order.showDecal'),
        icon: 'sticker-check-outline',
        onPress: () => navigation.navigate('VehicleDetail', { vehicleId }, { pop: true }),
      };
    }
    if (licenseId) {
      return {
        label: t('store.order.showLicense'),
        icon: 'qrcode',
        onPress: () => navigation.navigate('LicenseDetail', { licenseId }),
      };
    }
    return {
      label: t('store.order.openWallet'),
      icon: 'wallet-outline',
      onPress: () => openTab({ screen: 'Wallet' }),
    };
  }

  return <Button {...getAction()} />;
}
