import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getYear } from '../../../domain/dates/calendarDate';
import { toCalendarDate, type Timestamp } from '../../../domain/dates/timestamp';
import { formatDate } from '../../../domain/format/formatDate';
import { placeSortOrders } from '../../../domain/places/placeQuery';
import { region } from '../../../region/region';
import { useToday } from '../../hooks/useToday';
import { CacheStatus } from '../common/CacheStatus';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { COMPACT_FONT_SCALE } from './compactFontScale';
import { useMapChoices } from './useMapChoices';
import type { MapResults } from './useMapResults';
import { useResultSummary } from './useResultSummary';

function PublicationDate({ publishedAt }: { publishedAt: Timestamp }) {
  const { t } = useTranslation();
  const date = toCalendarDate(publishedAt, region.timeZone);
  const dateStyle = getYear(date) === getYear(useToday()) ? 'monthDay' : 'medium';
  return (
    <Text variant="caption">
      {t('map.results.published', { date: formatDate(date, dateStyle) })}
    </Text>
  );
}

/** The count, the sort order, and the age of the data. */
export function PlaceListHeader({ results }: { results: MapResults }) {
  const { t } = useTranslation();
  const { choices, updateChoices } = useMapChoices();
  const summary = useResultSummary(results);
  const { places, prompt, matches } = results;
  return (
    <Column gap={6}>
      {!prompt && (
        <Row>
          <Text
            variant="label"
            color="accent"
            role="heading"
            aria-live="polite"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.summary}
          >
            {summary}
          </Text>
          {matches.some(match => match.stocking) && (
            <View style={styles.sortControl}>
              <SegmentedControl
                label={t('map.results.sortLabel')}
                options={placeSortOrders.map(value => ({
                  value,
                  label: t(`map.results.sortOrders.${value}`),
                }))}
                value={choices.sortOrder}
                onChange={sortOrder => updateChoices({ sortOrder })}
              />
            </View>
          )}
        </Row>
      )}
      <Row wraps style={styles.dates}>
        <View style={styles.cacheStatus}>
          <CacheStatus state={places} />
        </View>
        {places.publishedAt !== null && <PublicationDate publishedAt={places.publishedAt} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  sortControl: { width: '64%', maxWidth: 260 },
  dates: { rowGap: 2 },
  cacheStatus: { flexGrow: 1, maxWidth: '100%' },
});
