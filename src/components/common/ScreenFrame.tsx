import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { Header, type HeaderProps } from './Header';
import { OfflineStrip } from './OfflineStrip';

/** Without a `title` the screen has no header. */
export interface ScreenFrameProps extends Partial<HeaderProps> {
  children?: ReactNode;
  /** The screen's main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** Safe areas, header, offline strip and keyboard avoidance, around content that does not scroll. */
export function ScreenFrame({ title, tabIcon, headerAction, footer, children }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.page, safeAreaPadding]}>
        {title ? <Header title={title} tabIcon={tabIcon} headerAction={headerAction} /> : null}
        <OfflineStrip />
        <View style={styles.page}>{children}</View>
        {footer && (
          <View style={styles.footer}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  footerContent: {
    gap: 8,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 12,
  },
});
