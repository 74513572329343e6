import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { colors, floatingShadow, radii, sizes, spacing } from '../../../theme';
import { CompactPrompt } from '../CompactPrompt';
import { TrayCards, type TrayCardsProps } from './TrayCards';
import { TrayHeader } from './TrayHeader';

type MapTrayProps = TrayCardsProps & Pick<ViewProps, 'onLayout'>;

/** The listed places as sideways cards under the map, or the reason why there are none. */
export function MapTray({ results, onSelectPlace, onLayout }: MapTrayProps) {
  return (
    <View onLayout={onLayout} style={styles.tray}>
      {results.prompt ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.prompt}>
          <CompactPrompt {...results.prompt} />
        </ScrollView>
      ) : (
        <>
          <TrayHeader results={results} />
          <TrayCards results={results} onSelectPlace={onSelectPlace} />
        </>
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
  prompt: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.mapInset,
    paddingVertical: 4,
  },
});
