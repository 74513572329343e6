import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenCovered } from '../../hooks/useIsScreenCovered';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface FullScreenModalProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** The frame of a picker that covers its form. It is visible while it is mounted. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isScreenCovered = useIsScreenCovered();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <Modal
      visible={!isScreenCovered}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'slide'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <View style={[styles.page, safeAreaPadding]}>
          <Row style={styles.header}>
            <Text
              variant="heading"
              color="heading"
              role="heading"
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingLeft: spacing.gutter, paddingRight: 4 },
  title: { flex: 1 },
  closeButton: { width: sizes.largeTouchTarget, height: sizes.largeTouchTarget },
});
