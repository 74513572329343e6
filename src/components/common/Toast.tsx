import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { colors, floatingShadow, radii, spacing } from '../../theme';
import { Text } from './Text';

const VISIBLE_MS = 4000;

/** Clears the tab bar and a pinned footer, also at the largest text size. */
const BOTTOM_OFFSET = 120;

/** Shows the message that was last given to `services.toast`. */
export function Toast() {
  const { toast } = useServices();
  const message = useStore(toast, state => state.message);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => toast.setState({ message: null }), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [message, toast]);

  if (!message) return null;
  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Text variant="label" color="page" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 12,
    borderRadius: radii.panel,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...floatingShadow,
  },
});
