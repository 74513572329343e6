import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getLicenseStatus } from '../../../domain/licenses/license';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useOpenTab } from '../../navigation/useOpenTab';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { getProductColor, getProductIcon } from '../store/productAppearance';
import { describeLicenseStatus } from './describeLicenseStatus';

const MAX_SHOWN_COUNT = 4;

/** Draws nothing for a guest, or before the wallet's first download. */
export function ActiveLicenses() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const today = useToday();
  const licenses = usePersistedValue(useServices().store.licenses.cache)?.data;
  if (!licenses) return null;

  const activeLicenses = licenses.filter(license => getLicenseStatus(license, today) === 'active');
  const walletAction = {
    label: t('store.order.openWallet'),
    onPress: () => openTab({ screen: 'Wallet' }),
  };
  return (
    <Section title={t('wallet.activeLicenses')} action={walletAction}>
      <RowGroup>
        {activeLicenses.slice(0, MAX_SHOWN_COUNT).map(license => (
          <ListRow
            key={license.id}
            icon={getProductIcon(license)}
            iconFill={getProductColor(license)}
            label={license.productName}
            description={describeLicenseStatus(license, today).validity}
            trailing={<Icon name="qrcode" size={24} />}
            onPress={() => navigation.navigate('LicenseDetail', { licenseId: license.id })}
          />
        ))}
        {activeLicenses.length === 0 && (
          <ListRow
            icon="card-account-details-outline"
            label={t('wallet.noActiveTitle')}
            description={t('wallet.noActiveMessage')}
            onPress={() => navigation.navigate('Store')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
