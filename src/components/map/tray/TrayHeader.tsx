import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useToday } from '../../../hooks/useToday';
import { joinFacts } from '../../../i18n/describePlace';
import { describeSavedTime } from '../../../i18n/describeSavedTime';
import { spacing } from '../../../theme';
import { Button } from '../../common/Button';
import { Row } from '../../common/Row';
import { Text } from '../../common/Text';
import { COMPACT_FONT_SCALE } from '../compactFontScale';
import { useMapChoices } from '../useMapChoices';
import type { MapResults } from '../useMapResults';
import { useResultSummary } from '../useResultSummary';

/** The count and the cache time, with a retry when the latest update failed. */
export function TrayHeader({ results }: { results: MapResults }) {
  const { t } = useTranslation();
  const today = useToday();
  const summary = useResultSummary(results);
  const { sortOrder } = useMapChoices().choices;
  const isNewestFirst = sortOrder === 'recent' && results.matches.some(match => match.stocking);
  const { savedAt, error, refresh } = results.places;
  const hasUpdateFailed = useIsOnline() && error !== null;
  return (
    <Row style={styles.header}>
      <View style={styles.lines}>
        <Text
          variant="badge"
          color="accent"
          role="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {joinFacts([summary, isNewestFirst && t('map.results.newestFirst')])}
        </Text>
        {hasUpdateFailed && (
          <Text variant="badge" color="caution" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('common.updateFailed')}
          </Text>
        )}
        <Text variant="badge" color="hint" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {savedAt && describeSavedTime(savedAt, today)}
        </Text>
      </View>
      {hasUpdateFailed && (
        <Button label={t('common.retry')} variant="secondary" size="small" onPress={refresh} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.mapInset, paddingBottom: 6 },
  lines: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
