import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Town } from '../../../domain/geo/position';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { FilterBar } from '../../components/map/filters/FilterBar';
import { MapButtons } from '../../components/map/MapButtons';
import { MapSearchBar } from '../../components/map/MapSearchBar';
import { PlaceList } from '../../components/map/PlaceList';
import { ResultMap } from '../../components/map/ResultMap';
import { SearchResults } from '../../components/map/SearchResults';
import { MapTray } from '../../components/map/tray/MapTray';
import { useMapChoices } from '../../components/map/useMapChoices';
import { useMapResults } from '../../components/map/useMapResults';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import type { TabParams } from '../../navigation/routes';
import { clearedFilters } from '../../services/places/mapChoices';
import { colors, sizes } from '../../theme';

export function MapScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Map'>) {
  const { chooseTown } = useServices().places.origin;
  const { choices, updateChoices } = useMapChoices();
  const results = useMapResults();
  const [query, setQuery] = useState('');
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [trayHeight, setTrayHeight] = useState(0);
  const view = query.trim() === '' ? choices.view : 'search';
  const { recenter } = results.area;

  useEffect(() => {
    if (!route.params) return;
    const { layers, amenity = null, view: requestedView = 'map' } = route.params;
    updateChoices({ ...clearedFilters, layers, amenity, view: requestedView });
    setQuery('');
    recenter();
    // Cleared, so that the same link applies again after the user has changed the choices.
    navigation.replaceParams(undefined);
  }, [route.params, navigation, updateChoices, recenter]);

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setQuery('');
  }, []);
  useBackButton(view === 'search', closeSearch);

  function selectTown(town: Town): void {
    closeSearch();
    void chooseTown(town);
  }

  function selectSpecies(species: string): void {
    closeSearch();
    updateChoices({ ...clearedFilters, layers: ['stocked_water'], species: [species] });
  }

  return (
    <ScreenFrame>
      <ResultMap
        results={results}
        selectedPlaceId={selectedPlaceId}
        insets={{ top: toolbarHeight, bottom: trayHeight }}
        isCovered={view !== 'map'}
      />
      <View style={view === 'map' ? styles.overlay : styles.cover}>
        <View
          onLayout={event => view !== 'search' && setToolbarHeight(event.nativeEvent.layout.height)}
          style={styles.toolbar}
        >
          <MapSearchBar query={query} onChangeQuery={setQuery} />
          {view !== 'search' && <FilterBar results={results} />}
        </View>
        {view === 'search' && (
          <SearchResults
            query={query}
            results={results}
            onSelectTown={selectTown}
            onSelectSpecies={selectSpecies}
          />
        )}
        {view === 'list' && <PlaceList results={results} />}
        {view === 'map' && (
          <>
            <MapButtons results={results} />
            <MapTray
              results={results}
              onSelectPlace={setSelectedPlaceId}
              onLayout={event => setTrayHeight(event.nativeEvent.layout.height)}
            />
          </>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  cover: { flex: 1, backgroundColor: colors.page },
  toolbar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    pointerEvents: 'box-none',
  },
});
