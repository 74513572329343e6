import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrigin } from '../../hooks/useOrigin';
import { usePlaces } from '../../hooks/usePlaces';
import { useToday } from '../../hooks/useToday';
import { useOpenTab } from '../../navigation/useOpenTab';
import { CacheStatus } from '../common/CacheStatus';
import { Card } from '../common/Card';
import { LoadingState } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { CompactPrompt } from './CompactPrompt';
import { OriginChip } from './OriginChip';
import { OriginPrompt } from './OriginPrompt';
import { StockedWaterRow } from './StockedWaterRow';
import { useDownloadPrompt } from './useDownloadPrompt';

const WATER_COUNT = 3;
const stockedWaterFilters = { layers: ['stocked_water'], requiresStocking: true } as const;

/** The nearest stocked waters, whatever the radius and the filters of the Map tab. */
export function StockedNearYou() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const places = usePlaces();
  const downloadPrompt = useDownloadPrompt(places);
  const { origin } = useOrigin();
  const today = useToday();
  const index = places.data;
  const matches = useMemo(
    () => origin && index?.findNearest({ ...stockedWaterFilters, origin, today }, WATER_COUNT),
    [index, origin, today],
  );

  function openList(): void {
    openTab({ screen: 'Map', params: { layers: ['stocked_water'], view: 'list' } });
  }

  function renderContent() {
    if (!index && places.error) {
      return (
        <Card edge="caution">
          <CompactPrompt {...downloadPrompt} />
        </Card>
      );
    }
    if (!origin) return <OriginPrompt />;
    if (!matches) return <LoadingState />;
    if (matches.length === 0) return <Notice icon="fish" message={t('map.nearYou.none')} />;
    return (
      <RowGroup>
        {matches.map(match => (
          <StockedWaterRow key={match.place.id} match={match} />
        ))}
      </RowGroup>
    );
  }

  return (
    <Section
      title={
        origin?.source === 'town'
          ? t('map.nearYou.townTitle', { town: origin.name })
          : t('map.nearYou.title')
      }
      action={matches?.length ? { label: t('common.seeAll'), onPress: openList } : undefined}
    >
      {renderContent()}
      <Row wraps>
        <View style={styles.cacheStatus}>
          <CacheStatus state={places} />
        </View>
        <OriginChip />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  cacheStatus: { flexGrow: 1, maxWidth: '100%' },
});
