import type { MapSettings } from '../../../map/protocol';
import { i18n } from '../../i18n';
import { colors } from '../../theme/colors';
import { placeAppearance } from './placeAppearance';

export function createMapSettings(): MapSettings {
  return {
    appearance: placeAppearance,
    freshnessColor: colors.caution,
    text: i18n.t('mapCanvas.page', { returnObjects: true }),
  };
}
