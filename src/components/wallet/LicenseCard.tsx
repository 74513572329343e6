import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '../../../domain/dates/calendarDate';
import { getLicenseStatus, type License } from '../../../domain/licenses/license';
import { RecordCard } from '../common/RecordCard';
import { getProductIcon } from '../store/productAppearance';
import { describeLicenseStatus } from './describeLicenseStatus';
import { LicensePass } from './LicensePass';

export function LicenseCard({ license, today }: { license: License; today: CalendarDate }) {
  const navigation = useNavigation();
  const openDetail = () => navigation.navigate('LicenseDetail', { licenseId: license.id });
  const status = getLicenseStatus(license, today);
  if (status === 'active' || status === 'upcoming') {
    return <LicensePass license={license} today={today} onPress={openDetail} />;
  }

  const { badge, validity } = describeLicenseStatus(license, today);
  return (
    <RecordCard
      icon={getProductIcon(license)}
      title={license.productName}
      subtitle={validity}
      facts={[license.holderName]}
      status={badge}
      number={license.number}
      onPress={openDetail}
    />
  );
}
