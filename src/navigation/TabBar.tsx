import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { applyOpacity, colors, radii } from '../theme';
import type { TabParams } from './routes';

const tabIcons: Record<keyof TabParams, { active: IconName; idle: IconName }> = {
  Home: { active: 'home-variant', idle: 'home-variant-outline' },
  Map: { active: 'map', idle: 'map-outline' },
  Wallet: { active: 'wallet', idle: 'wallet-outline' },
  Laws: { active: 'book-open-page-variant', idle: 'book-open-page-variant-outline' },
  Account: { active: 'account-circle', idle: 'account-circle-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isActive = index === state.index;
        const color = isActive ? 'accent' : 'hint';

        function openTab(): void {
          // A nested stack returns to its first screen on this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isActive) navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={openTab}
            style={styles.tab}
          >
            <View style={[styles.iconPill, isActive && styles.activeIconPill]}>
              <Icon name={tabIcons[name][isActive ? 'active' : 'idle']} size={22} color={color} />
            </View>
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, maxWidth: 136, paddingVertical: 5 },
  iconPill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 28,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  activeIconPill: { backgroundColor: applyOpacity(colors.accent, 0.14) },
});
