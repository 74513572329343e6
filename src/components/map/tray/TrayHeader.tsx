import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useToday } from '../../../hooks/useToday';
import { describeSavedTime } from '../../../i18n/describeSavedTime';
import { spacing } from '../../../theme';
import { Button } from '../../common/Button';
import { Row } from '../../common/Row';
import { Text } from '../../common/Text';
import type { MapResults } from '../useMapResults';
import { useResultSummary } from '../useResultSummary';

const MAX_FONT_SCALE = 1.3;

/** The count and the cache time, with a retry when the latest update failed. */
export function TrayHeader({ results }: { results: MapResults }) {
  const { t } = useTranslation();
  const today = useToday();
  const summary = useResultSummary(results);
  const { savedAt, error, refresh } = results.places;
  const hasUpdateFailed = useIsOnline() && error !== null;
  return (
    <Row style={styles.header}>
      <Row gap={0} isSpread wraps style={styles.lines}>
        <Text variant="badge" color="accent" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {summary}
        </Text>
        {hasUpdateFailed && (
          <Text variant="badge" color="caution" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('common.updateFailed')}
          </Text>
        )}
        <Text variant="badge" color="hint" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {savedAt && describeSavedTime(savedAt, today)}
        </Text>
      </Row>
      {hasUpdateFailed && (
        <Button label={t('common.retry')} variant="secondary" size="small" onPress={refresh} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.mapInset, paddingBottom: 6 },
  lines: { flex: 1, columnGap: 8 },
});
