import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { getYear } from '../../../domain/dates/calendarDate';
import type { License } from '../../../domain/licenses/license';
import { region } from '../../../region/region';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { colors, radii, spacing } from '../../theme';
import { Column } from '../common/Column';
import { FlagStripe } from '../common/FlagStripe';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { ActivityBand } from '../store/ActivityBand';
import { getProductColor } from '../store/productAppearance';
import { CredentialFields } from './CredentialFields';
import { describeLicenseStatus } from './describeLicenseStatus';
import { GuillochePattern } from './GuillochePattern';

const MAX_QR_SIZE = 244;

/** The gutters, the paper's padding and the code's quiet zone, on both sides. */
const QR_HORIZONTAL_MARGIN = 96;

export function Credential({ license }: { license: License }) {
  const { t } = useTranslation();
  const { badge, validity } = describeLicenseStatus(license, useToday());
  const agencyName = usePersistedValue(useServices().agencyConfig.cache)?.data.agencyName;
  const qrSize = Math.min(MAX_QR_SIZE, useWindowDimensions().width - QR_HORIZONTAL_MARGIN);
  const activityColor = getProductColor(license);
  return (
    <View style={styles.credential}>
      <ActivityBand product={license}>
        <Text variant="section" maxFontSizeMultiplier={1.5}>
          {t('wallet.detail.issuer', { regionName: region.name, year: getYear(license.validTo) })}
        </Text>
        <Text variant="title" role="heading">
          {license.productName}
        </Text>
      </ActivityBand>
      <Row isSpread wraps style={[styles.strip, { backgroundColor: colors[badge.tone] }]}>
        <Row gap={4}>
          <Icon name={badge.icon} size={18} color="page" />
          <Text variant="section" color="page">
            {badge.label}
          </Text>
        </Row>
        <Text variant="badge" color="page">
          {validity}
        </Text>
      </Row>
      <Column gap={12} style={styles.paper}>
        <GuillochePattern color={activityColor} />
        <View
          accessible
          role="img"
          aria-label={t('wallet.detail.qrCode', { number: license.number })}
          style={styles.quietZone}
        >
          {/* A screen takes no damage, so the lowest error correction keeps the modules large. */}
          <QRCode value={license.credential} size={qrSize} ecl="L" color={colors.black} />
        </View>
        <Text variant="title" color="page" isCentered selectable>
          {license.number}
        </Text>
        <CredentialFields license={license} />
      </Column>
      <Row style={[styles.strip, { backgroundColor: activityColor }]}>
        <Column fills>
          <Text variant="badge">{agencyName}</Text>
        </Column>
        <FlagStripe />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  credential: { borderRadius: radii.sheet, overflow: 'hidden' },
  strip: { rowGap: 0, paddingHorizontal: spacing.gutter, paddingVertical: 10 },
  paper: { padding: spacing.gutter, backgroundColor: colors.text },
  quietZone: {
    alignSelf: 'center',
    padding: 16,
    borderRadius: radii.panel,
    backgroundColor: colors.white,
  },
});
