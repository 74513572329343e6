import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/places/place';
import { ActionTile } from '../place/ActionTile';
import { useSavedWaters } from './useSavedWaters';

export function SaveWaterTile({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { isSaved, saveWater, removeWater } = useSavedWaters();
  return isSaved(place.id) ? (
    <ActionTile
      label={t('placeDetail.actions.saved')}
      aria-label={t('placeDetail.actions.unsave')}
      icon="bookmark-check"
      variant="selected"
      onPress={() => removeWater(place.id)}
    />
  ) : (
    <ActionTile
      label={t('placeDetail.actions.save')}
      icon="bookmark-outline"
      onPress={() => saveWater(place)}
    />
  );
}
