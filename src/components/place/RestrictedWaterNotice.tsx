import { useTranslation } from 'react-i18next';
import { findRestrictedWater } from '../../../domain/placeDetail/findRestrictedWater';
import type { PlaceIndex } from '../../../domain/places/createPlaceIndex';
import type { Place } from '../../../domain/places/place';
import { useToday } from '../../hooks/useToday';
import { Notice } from '../common/Notice';
import { useOpenPlace } from '../map/useOpenPlace';

/** Warns someone who heads straight for a launch that its water has a special law. */
export function RestrictedWaterNotice({ place, index }: { place: Place; index: PlaceIndex }) {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const water = findRestrictedWater(place, index, useToday());
  if (!water) return null;
  return (
    <Notice
      tone="negative"
      icon="scale-balance"
      title={t('placeDetail.laws.onWater', { name: water.name })}
      message={t('placeDetail.laws.nearestWater')}
      action={{ label: t('placeDetail.laws.openWater'), onPress: () => openPlace(water.id) }}
    />
  );
}
