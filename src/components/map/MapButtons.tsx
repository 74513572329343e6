import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { floatingShadow, radii, sizes, spacing } from '../../theme';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { IconButton } from '../common/IconButton';
import type { SearchArea } from './useSearchArea';

/** The controls over the open part of the map, between the chips and the tray. */
export function MapButtons({ area }: { area: SearchArea }) {
  const { t } = useTranslation();
  const { pannedCenter } = area;
  return (
    <View style={styles.container}>
      <View style={styles.centerColumn}>
        {pannedCenter && (
          <Button
            label={t('map.controls.searchArea')}
            icon="magnify"
            size="small"
            onPress={() => area.searchAround(pannedCenter)}
            style={styles.searchButton}
          />
        )}
      </View>
      <Column gap={6}>
        <IconButton
          icon="plus"
          label={t('mapCanvas.zoomIn')}
          isFloating
          onPress={() => area.changeZoom('zoomIn')}
        />
        <IconButton
          icon="minus"
          label={t('mapCanvas.zoomOut')}
          isFloating
          onPress={() => area.changeZoom('zoomOut')}
        />
        <IconButton
          icon="crosshairs-gps"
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
  searchButton: { borderRadius: radii.pill, ...floatingShadow },
});
