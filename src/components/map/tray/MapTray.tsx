import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { colors, floatingShadow, radii, spacing } from '../../../theme';
import { FreshnessKey } from '../../mapCanvas/FreshnessKey';
import { CompactPrompt } from '../CompactPrompt';
import { TrayCards, type TrayCardsProps } from './TrayCards';
import { TrayHeader } from './TrayHeader';

/** On a shorter screen the key to the pins is in the layer sheet only. */
const MIN_HEIGHT_FOR_KEY = 720;

type MapTrayProps = TrayCardsProps & Pick<ViewProps, 'onLayout'>;

/** The listed places as sideways cards under the map, or the reason why there are none. */
export function MapTray({ results, onSelectPlace, onLayout }: MapTrayProps) {
  const { places, area, matches, prompt } = results;
  const { height, fontScale } = useWindowDimensions();
  const showsKey =
    !prompt && height / fontScale >= MIN_HEIGHT_FOR_KEY && matches.some(match => match.freshness);
  return (
    <View onLayout={onLayout} style={styles.tray}>
      {places.data && area.center && <TrayHeader results={results} />}
      {prompt ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.prompt}>
          <CompactPrompt {...prompt} />
        </ScrollView>
      ) : (
        <TrayCards results={results} onSelectPlace={onSelectPlace} />
      )}
      {showsKey && (
        <View aria-hidden style={styles.key}>
          <FreshnessKey />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexShrink: 1,
    paddingVertical: 8,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.page,
    ...floatingShadow,
  },
  prompt: { paddingHorizontal: spacing.mapInset, paddingVertical: 2 },
  key: { paddingTop: 6, paddingHorizontal: spacing.mapInset },
});
