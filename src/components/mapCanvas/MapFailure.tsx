import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { MapInsets } from '../../../map/protocol';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { Text } from '../common/Text';

interface MapFailureProps {
  insets: MapInsets;
  onRetry(): void;
}

/** Smaller than `EmptyState`, because it must also fit a map thumbnail. */
export function MapFailure({ insets, onRetry }: MapFailureProps) {
  const { t } = useTranslation();
  return (
    <ScrollView style={[styles.container, insets]} contentContainerStyle={styles.content}>
      <IconDisc icon="map-marker-off-outline" size={48} />
      <Text variant="cardTitle" role="alert" isCentered>
        {t('mapCanvas.failure')}
      </Text>
      <Button label={t('mapCanvas.reload')} icon="refresh" size="small" onPress={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: spacing.mapInset,
  },
});
