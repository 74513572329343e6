import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenCovered } from '../../hooks/useIsScreenCovered';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, radii, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

export function Sheet({ isVisible, title, onClose, children, footer }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A modal would otherwise stay on top of the sign-in screen that a 401 opens.
  const isScreenCovered = useIsScreenCovered();
  return (
    <Modal
      visible={isVisible && !isScreenCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="hint" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1, minHeight: 32 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingTop: 10, paddingBottom: 2, paddingLeft: 20, paddingRight: 10 },
  title: { flex: 1 },
  content: { gap: spacing.betweenFields, paddingHorizontal: 20, paddingBottom: 20 },
  footer: { gap: 10, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20 },
});
