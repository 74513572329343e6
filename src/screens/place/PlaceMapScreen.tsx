import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { placeTypes } from '../../../domain/places/place';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { FramedPlacesMap } from '../../components/place/FramedPlacesMap';
import { MapCaption } from '../../components/place/MapCaption';
import { MissingPlace } from '../../components/place/MissingPlace';
import { usePlaces } from '../../hooks/usePlaces';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

const SURROUNDINGS_RADIUS_KM = 15;

/** One place among its neighbors of every type. */
export function PlaceMapScreen({ route, navigation }: RootScreenProps<'PlaceMap'>) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const today = useToday();
  const places = usePlaces();
  const index = places.data;
  const place = index?.getPlace(placeId);
  const matches = useMemo(
    () =>
      place &&
      index?.findPlaces({
        origin: place,
        today,
        layers: placeTypes,
        radiusKm: SURROUNDINGS_RADIUS_KM,
      }),
    [index, place, today],
  );
  if (!place || !matches) return <MissingPlace placeId={placeId} state={places} />;
  return (
    <ScreenFrame
      title={t('placeDetail.map.title')}
      footer={<MapCaption type={place.type} title={place.name} hint={t('placeDetail.map.hint')} />}
    >
      <FramedPlacesMap
        name={place.name}
        matches={matches}
        selectedPlaceId={placeId}
        onSelectedPress={() => navigation.isFocused() && navigation.goBack()}
      />
    </ScreenFrame>
  );
}
