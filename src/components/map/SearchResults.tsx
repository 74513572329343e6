import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import type { Town } from '../../../domain/geo/position';
import { listStockedSpecies } from '../../../domain/places/listStockedSpecies';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { createNameSearch } from '../../../domain/text/createNameSearch';
import { useToday } from '../../hooks/useToday';
import { bindUnits, describeOffset, describePlaceType, joinFacts } from '../../i18n/describePlace';
import { searchTowns } from '../../services/places/searchTowns';
import { spacing } from '../../theme';
import { Column } from '../common/Column';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { useScrollProps } from '../common/useScrollProps';
import { placeAppearance } from '../mapCanvas/placeAppearance';
import { TownList } from './TownList';
import type { MapResults } from './useMapResults';
import { useOpenPlace } from './useOpenPlace';

const MAX_TOWN_COUNT = 3;
const MAX_SPECIES_COUNT = 4;
const MAX_PLACE_COUNT = 40;

interface SearchResultsProps {
  query: string;
  results: MapResults;
  onSelectTown(town: Town): void;
  onSelectSpecies(species: string): void;
}

function PlaceResultRow({ match }: { match: PlaceMatch }) {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const { place, hasSpecialLaw } = match;
  const { icon, color } = placeAppearance[place.type];

  function selectPlace(): void {
    Keyboard.dismiss();
    openPlace(place.id);
  }

  return (
    <ListRow
      icon={icon}
      iconFill={color}
      label={place.name}
      description={joinFacts([
        place.town,
        bindUnits(describeOffset(match) ?? ''),
        hasSpecialLaw ? t('map.specialLaw') : describePlaceType(place.type),
      ])}
      trailing={
        hasSpecialLaw ? (
          <Icon name={placeAppearance.special_law_water.icon} color="negative" />
        ) : undefined
      }
      onPress={selectPlace}
    />
  );
}

/** Towns, stocked species, then places of every layer at any distance. */
export function SearchResults({
  query,
  results,
  onSelectTown,
  onSelectSpecies,
}: SearchResultsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const scrollProps = useScrollProps();
  const text = useDeferredValue(query);
  const { origin } = results;
  const index = results.places.data;
  const towns = useMemo(() => searchTowns(text, MAX_TOWN_COUNT), [text]);
  const searchSpecies = useMemo(
    () =>
      createNameSearch(listStockedSpecies(index?.places ?? [], today), {
        getNames: name => [name],
      }),
    [index, today],
  );
  const species = searchSpecies(text, { limit: MAX_SPECIES_COUNT });
  const matches = useMemo(
    () => index?.searchPlaces(text, { origin, today }, MAX_PLACE_COUNT) ?? [],
    [index, text, origin, today],
  );

  return (
    <ScrollView
      {...scrollProps}
      role="region"
      aria-label={t('map.search.results')}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
    >
      <Column gap={spacing.betweenCards}>
        {!index && <Notice message={t('map.search.townsOnly')} />}
        {towns.length > 0 && <TownList towns={towns} onSelect={onSelectTown} />}
        {species.length > 0 && (
          <RowGroup>
            {species.map(name => (
              <ListRow
                key={name}
                icon="filter-variant"
                iconColor="water"
                label={name}
                description={t('map.search.speciesDescription')}
                onPress={() => onSelectSpecies(name)}
              />
            ))}
          </RowGroup>
        )}
        {matches.length > 0 && (
          <RowGroup>
            {matches.map(match => (
              <PlaceResultRow key={match.place.id} match={match} />
            ))}
          </RowGroup>
        )}
        {towns.length + species.length + matches.length === 0 && (
          <EmptyState
            icon="map-search-outline"
            title={t('map.search.noMatchTitle')}
            message={t('map.search.noMatchMessage')}
          />
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.mapInset },
});
