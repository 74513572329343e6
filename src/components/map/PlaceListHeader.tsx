import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toCalendarDate } from '../../../domain/dates/timestamp';
import { formatDate } from '../../../domain/format/formatDate';
import { placeSortOrders } from '../../../domain/places/placeQuery';
import { region } from '../../../region/region';
import { CacheStatus } from '../common/CacheStatus';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { useMapChoices } from './useMapChoices';
import type { MapResults } from './useMapResults';
import { useResultSummary } from './useResultSummary';

/** The count, the sort order, and the age of the data. */
export function PlaceListHeader({ results }: { results: MapResults }) {
  const { t } = useTranslation();
  const { choices, updateChoices } = useMapChoices();
  const summary = useResultSummary(results);
  const { places, prompt, matches } = results;
  return (
    <Column gap={8}>
      {!prompt && (
        <Text variant="section" role="heading" aria-live="polite">
          {summary}
        </Text>
      )}
      {!prompt && matches.some(match => match.stocking) && (
        <SegmentedControl
          label={t('map.results.sortLabel')}
          options={placeSortOrders.map(value => ({
            value,
            label: t(`map.results.sortOrders.${value}`),
          }))}
          value={choices.sortOrder}
          onChange={sortOrder => updateChoices({ sortOrder })}
        />
      )}
      <Column>
        <CacheStatus state={places} />
        {places.publishedAt !== null && (
          <Row gap={6}>
            <Icon name="bullhorn-outline" size={16} color="hint" />
            <Text variant="caption" style={styles.published}>
              {t('map.results.published', {
                date: formatDate(toCalendarDate(places.publishedAt, region.timeZone)),
              })}
            </Text>
          </Row>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  published: { flexShrink: 1 },
});
