import { useTranslation } from 'react-i18next';
import { radiusChoicesKm } from '../../../../domain/places/placeQuery';
import { describeDistance, describeMiles } from '../../../i18n/describePlace';
import type { MapChoices } from '../../../services/places/mapChoices';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Sheet, type SheetProps } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { useMapChoices } from '../useMapChoices';

export function RadiusSheet({ isVisible, onClose }: Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const { t } = useTranslation();
  const { choices, updateChoices } = useMapChoices();

  function selectRadius(radiusKm: MapChoices['radiusKm']): void {
    updateChoices({ radiusKm });
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('map.filters.radius')} onClose={onClose}>
      <Text variant="supporting">
        {t('map.filters.radiusHint', {
          kilometers: describeDistance(choices.radiusKm),
          miles: describeMiles(choices.radiusKm),
        })}
      </Text>
      <SegmentedControl
        label={t('map.filters.radius')}
        options={radiusChoicesKm.map(value => ({ value, label: describeDistance(value) }))}
        value={choices.radiusKm}
        onChange={selectRadius}
      />
    </Sheet>
  );
}
