import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Town } from '../../../domain/geo/position';
import { towns } from '../../../region/towns';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SearchBox } from '../../components/common/SearchBox';
import { Section } from '../../components/common/Section';
import { TownList } from '../../components/map/TownList';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';
import { searchTowns } from '../../services/places/searchTowns';

const MAX_TOWN_COUNT = 12;

const largestTowns = [...towns]
  .sort((first, second) => second.population - first.population)
  .slice(0, MAX_TOWN_COUNT);

export function ChooseTownScreen({ navigation }: RootScreenProps<'ChooseTown'>) {
  const { t } = useTranslation();
  const { origin } = useServices().places;
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const shownTowns = isSearching ? searchTowns(query, MAX_TOWN_COUNT) : largestTowns;

  function selectTown(town: Town): void {
    void origin.chooseTown(town);
    navigation.goBack();
  }

  return (
    <Screen title={t('map.chooseTown.title')}>
      <SearchBox
        label={t('map.chooseTown.searchLabel')}
        value={query}
        onChangeText={setQuery}
        autoFocus
      />
      {shownTowns.length > 0 ? (
        <Section title={t(isSearching ? 'map.chooseTown.matches' : 'map.chooseTown.largestTowns')}>
          <TownList towns={shownTowns} onSelect={selectTown} />
        </Section>
      ) : (
        <EmptyState
          icon="map-search-outline"
          title={t('map.chooseTown.noMatchTitle')}
          message={t('map.chooseTown.noMatchMessage')}
        />
      )}
    </Screen>
  );
}
