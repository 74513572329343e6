import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/places/place';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { describeLocality } from '../place/describePlaceDetail';

interface RemovableWaterRowProps {
  name: string;
  /** Undefined when the agency has removed the water. */
  place: Place | undefined;
  onRemove(): void;
}

export function RemovableWaterRow({ name, place, onRemove }: RemovableWaterRowProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={place ? 'bookmark' : 'map-marker-off-outline'}
        iconColor={place ? 'water' : 'caution'}
        label={name}
        description={place ? describeLocality(place) : t('placeDetail.saved.noLongerListed')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="negative"
            label={t('placeDetail.saved.remove', { name })}
            onPress={onRemove}
          />
        }
      />
    </RowGroup>
  );
}
