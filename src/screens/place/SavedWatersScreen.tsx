import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { PlaceRow } from '../../components/map/PlaceRow';
import { usePlaceMatches } from '../../components/place/usePlaceMatches';
import { NewStockingsNotice } from '../../components/savedWaters/NewStockingsNotice';
import { RemovableWaterRow } from '../../components/savedWaters/RemovableWaterRow';
import { useSavedWaters } from '../../components/savedWaters/useSavedWaters';
import { useOpenTab } from '../../navigation/useOpenTab';

interface SavedWaterItem {
  placeId: string;
  name: string;
  /** Undefined when the agency has removed the water. */
  match?: PlaceMatch;
}

export function SavedWatersScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { waters, removeWater } = useSavedWaters();
  const { places, matches } = usePlaceMatches(waters.map(water => water.placeId));
  const [isEditing, setIsEditing] = useState(false);

  const items: SavedWaterItem[] = [
    ...matches.map(match => ({ placeId: match.place.id, name: match.place.name, match })),
    ...waters.filter(water => places.data && !places.data.getPlace(water.placeId)),
  ];
  const openMap = () => openTab({ screen: 'Map' });
  const editButton = (
    <Button
      label={isEditing ? t('common.done') : t('placeDetail.saved.edit')}
      variant="link"
      size="small"
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  const emptyState = (
    <EmptyState
      icon="bookmark-outline"
      title={t('placeDetail.saved.emptyTitle')}
      message={t('placeDetail.saved.emptyMessage')}
      action={{
        label: t('placeDetail.saved.emptyAction'),
        icon: 'map-outline',
        onPress: openMap,
      }}
    />
  );
  // An empty list depends on no download, so it shows no cache state.
  if (waters.length === 0)
    return <Screen title={t('placeDetail.saved.title')}>{emptyState}</Screen>;

  return (
    <ListScreen
      title={t('placeDetail.saved.title')}
      headerAction={editButton}
      state={places}
      items={items}
      getKey={item => item.placeId}
      renderItem={({ placeId, name, match }) =>
        match && !isEditing ? (
          <PlaceRow match={match} />
        ) : (
          <RemovableWaterRow
            name={name}
            place={match?.place}
            onRemove={() => removeWater(placeId)}
          />
        )
      }
      emptyState={emptyState}
    >
      <NewStockingsNotice />
      <Text variant="supporting">{t('placeDetail.saved.introduction')}</Text>
    </ListScreen>
  );
}
