import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, floatingShadow, radii, sizes, spacing } from '../../theme';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ZoomButtons } from '../mapCanvas/ZoomButtons';
import type { MapResults } from './useMapResults';

const BUTTON_GAP = 6;

/** The top right corner that the three round buttons cover. */
export const mapButtonsSize = {
  width: sizes.touchTarget + spacing.mapInset,
  height: 3 * (sizes.touchTarget + BUTTON_GAP),
};

/** The controls over the open part of the map, between the chips and the tray. */
export function MapButtons({ results: { area, origin } }: { results: MapResults }) {
  const { t } = useTranslation();
  const { pannedCenter } = area;
  return (
    <View style={styles.container}>
      <View style={styles.centerColumn}>
        {pannedCenter && (
          <Touchable onPress={() => area.searchAround(pannedCenter)} style={styles.searchButton}>
            <Icon name="magnify" size={18} color="white" />
            <Text variant="label" color="white" maxFontSizeMultiplier={1.2}>
              {t('map.controls.searchArea')}
            </Text>
          </Touchable>
        )}
      </View>
      <Column gap={BUTTON_GAP}>
        <ZoomButtons onZoom={area.changeZoom} />
        <IconButton
          icon={origin ? 'crosshairs-gps' : 'fit-to-screen-outline'}
          color="water"
          label={t('map.controls.recenter')}
          isFloating
          onPress={area.recenter}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    paddingHorizontal: spacing.mapInset,
    // Keeps clear of the map's credit line.
    paddingBottom: 28,
    pointerEvents: 'box-none',
  },
  centerColumn: {
    flex: 1,
    alignItems: 'center',
    paddingLeft: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
  searchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    backgroundColor: colors.action,
    borderRadius: radii.pill,
    ...floatingShadow,
  },
});
