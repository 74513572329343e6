import type { MapSettings } from '../../../map/protocol';
import { i18n } from '../../i18n';
import { freshnessColor, placeAppearance } from './placeAppearance';

export function createMapSettings(): MapSettings {
  return {
    appearance: placeAppearance,
    freshnessColor,
    text: i18n.t('mapCanvas.page', { returnObjects: true }),
  };
}
