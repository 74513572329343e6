import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/dates/calendarDate';
import type { License } from '../../../domain/licenses/license';
import { RecordCard } from '../common/RecordCard';
import { getProductIcon } from '../store/productAppearance';
import { describeLicenseStatus } from './describeLicenseStatus';

export function LicenseCard({ license, today }: { license: License; today: CalendarDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { badge, validity } = describeLicenseStatus(license, today);
  const { holderName, harvestLimit } = license;
  return (
    <RecordCard
      icon={getProductIcon(license)}
      title={license.productName}
      subtitle={validity}
      facts={harvestLimit ? [holderName, t('wallet.limit', { harvestLimit })] : [holderName]}
      status={badge}
      number={license.number}
      onPress={() => navigation.navigate('LicenseDetail', { licenseId: license.id })}
    />
  );
}
