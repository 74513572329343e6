import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineStrip() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Row gap={6} role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-off-outline" size={16} color="page" />
      <Text variant="label" color="page" maxFontSizeMultiplier={1.3} style={styles.label}>
        {t('common.offlineStrip')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    backgroundColor: colors.offline,
  },
  label: { flexShrink: 1 },
});
