import { getDestination } from '../../../domain/placeDetail/getDestination';
import { placeProfiles } from '../../../domain/placeDetail/placeProfiles';
import { CacheStatus } from '../../components/common/CacheStatus';
import { Screen } from '../../components/common/Screen';
import { DaylightSection } from '../../components/place/DaylightSection';
import { MissingPlace } from '../../components/place/MissingPlace';
import { NearbySection } from '../../components/place/NearbySection';
import { PlaceActions } from '../../components/place/PlaceActions';
import { PlaceFacts } from '../../components/place/PlaceFacts';
import { PlaceHero } from '../../components/place/PlaceHero';
import { PlaceLaws } from '../../components/place/PlaceLaws';
import { RestrictedWaterNotice } from '../../components/place/RestrictedWaterNotice';
import { StockingSection } from '../../components/place/stocking/StockingSection';
import { usePlaceDetail } from '../../components/place/usePlaceDetail';
import { useMarkStockingSeen } from '../../components/savedWaters/useMarkStockingSeen';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function PlaceDetailScreen({ route }: RootScreenProps<'PlaceDetail'>) {
  const { placeId } = route.params;
  const { state, origin, match, specialLaws, lawStatus } = usePlaceDetail(placeId);
  useMarkStockingSeen(placeId);
  // Without its laws a place does not show at all, or it would seem to have no special law.
  if (!state.data || !match || !specialLaws)
    return <MissingPlace placeId={placeId} state={state} />;

  const { place } = match;
  const index = state.data;
  const { category, nearby } = placeProfiles[place.type];
  const isBusiness = category === 'business';
  const destination = getDestination(place, origin);
  return (
    <Screen
      title={place.name}
      banner={<PlaceHero match={match} origin={origin} />}
      onRefresh={state.refresh}
    >
      <PlaceActions match={match} destination={destination} specialLaws={specialLaws} />
      <RestrictedWaterNotice place={place} index={index} />
      {isBusiness && <PlaceFacts place={place} />}
      <PlaceLaws place={place} specialLaws={specialLaws} lawStatus={lawStatus} />
      <StockingSection place={place} />
      {!isBusiness && <PlaceFacts place={place} />}
      {!isBusiness && <DaylightSection position={destination} />}
      {nearby.map(group => (
        <NearbySection key={group} group={group} index={index} place={place} origin={destination} />
      ))}
      <CacheStatus state={state} />
    </Screen>
  );
}
