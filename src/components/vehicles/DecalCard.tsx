import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getYear } from '../../../domain/dates/calendarDate';
import { formatDate } from '../../../domain/format/formatDate';
import { getVehicleStatus, type Vehicle } from '../../../domain/vehicles/vehicle';
import { region } from '../../../region/region';
import { useToday } from '../../hooks/useToday';
import { colors, radii, spacing } from '../../theme';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { GuillochePattern } from '../wallet/GuillochePattern';
import { vehicleColors, vehicleIcons } from './describeVehicle';

const MAX_FONT_SCALE = 1.3;

const expiredColors = { ground: colors.raised, accent: colors.hint };

/** The registration sticker, or its outline until one has been issued. */
export function DecalCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const isExpired = getVehicleStatus(vehicle, useToday()) === 'expired';
  const { type, decal, expires } = vehicle;
  if (decal === null || expires === null) {
    return (
      <Column gap={10} style={[styles.decal, styles.outline]}>
        <IconDisc icon={vehicleIcons[type]} size={56} />
        <Text variant="supporting" isCentered>
          {t('vehicles.decal.placeholder')}
        </Text>
      </Column>
    );
  }

  const { ground, accent } = isExpired ? expiredColors : vehicleColors[type];
  return (
    <View style={[styles.decal, styles.backing]}>
      <View style={[styles.face, { backgroundColor: accent }]}>
        <GuillochePattern color={ground} />
        <Row isSpread wraps style={[styles.band, { backgroundColor: ground }]}>
          <Text variant="title" maxFontSizeMultiplier={1} style={styles.regionName}>
            {region.name}
          </Text>
          <Text variant="section" color="text" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(`vehicles.types.${type}`)}
          </Text>
        </Row>
        <Column gap={0} accessible style={styles.number}>
          <Icon name={vehicleIcons[type]} size={40} color="page" />
          <Text variant="hero" color="page" selectable>
            {decal}
          </Text>
          <Text variant="section" color="page" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('vehicles.decal.number')}
          </Text>
        </Column>
        <Row isSpread wraps accessible style={[styles.band, { backgroundColor: ground }]}>
          <Text variant="section" color="text" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(isExpired ? 'vehicles.decal.expired' : 'vehicles.decal.expires', {
              monthDay: formatDate(expires, 'monthDay'),
            })}
          </Text>
          <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {getYear(expires)}
          </Text>
        </Row>
      </View>
    </View>
  );
}

const BACKING_WIDTH = 6;

const styles = StyleSheet.create({
  decal: { alignSelf: 'center', width: '100%', maxWidth: 400, borderRadius: radii.sheet },
  outline: {
    alignItems: 'center',
    padding: spacing.betweenSections,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  backing: { padding: BACKING_WIDTH, backgroundColor: colors.white },
  face: { borderRadius: radii.sheet - BACKING_WIDTH, overflow: 'hidden' },
  band: { paddingHorizontal: spacing.cardPadding, paddingVertical: 6 },
  regionName: { letterSpacing: 3, textTransform: 'uppercase' },
  number: { alignItems: 'center', paddingVertical: spacing.cardPadding },
});
