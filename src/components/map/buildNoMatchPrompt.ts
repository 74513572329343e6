import type { Position } from '../../../domain/geo/position';
import { radiusChoicesKm, type PlaceMatch } from '../../../domain/places/placeQuery';
import { region } from '../../../region/region';
import { i18n } from '../../i18n';
import { describeDistance, describeOffset } from '../../i18n/describePlace';
import { clearedFilters, type MapChoices } from '../../services/places/mapChoices';
import type { Action } from '../common/Action';
import type { EmptyStateProps } from '../common/EmptyState';

interface MapControls {
  choices: MapChoices;
  updateChoices(changes: Partial<MapChoices>): void;
  searchAround(center: Position): void;
}

/** Widens to the smallest radius that holds `match`, or moves the search to it when none does. */
function buildReachAction(match: PlaceMatch, controls: MapControls): Action {
  const radiusKm = radiusChoicesKm.find(choice => choice >= (match.distanceKm ?? Infinity));
  if (!radiusKm) {
    return {
      label: i18n.t('map.empty.goToNearest'),
      onPress: () => controls.searchAround(match.place),
    };
  }
  return {
    label: i18n.t('map.empty.widen', { radius: describeDistance(radiusKm) }),
    onPress: () => controls.updateChoices({ radiusKm }),
  };
}

/** Why nothing is listed, and the tap that lists something. `nearestMatch` is outside the radius. */
export function buildNoMatchPrompt(
  nearestMatch: PlaceMatch | undefined,
  controls: MapControls,
): EmptyStateProps {
  const { layers, species, stockedWithinDays, amenity } = controls.choices;
  const hasStockingFilter = species.length > 0 || stockedWithinDays !== null;
  const hasFilters = amenity !== null || (hasStockingFilter && layers.includes('stocked_water'));
  const clearAction = {
    label: i18n.t('map.filters.clear'),
    onPress: () => controls.updateChoices(clearedFilters),
  };

  if (nearestMatch) {
    return {
      icon: 'map-marker-distance',
      title: i18n.t('map.empty.radiusTitle'),
      message: i18n.t('map.empty.nearestMatch', {
        name: nearestMatch.place.name,
        offset: describeOffset(nearestMatch, 'long') ?? '',
      }),
      action: buildReachAction(nearestMatch, controls),
      secondaryAction: hasFilters ? clearAction : undefined,
    };
  }
  if (layers.length === 0) {
    return {
      icon: 'layers-off-outline',
      title: i18n.t('map.empty.layersTitle'),
      message: i18n.t('map.empty.layersMessage'),
      action: {
        label: i18n.t('map.empty.showStocked'),
        onPress: () => controls.updateChoices({ layers: ['stocked_water'] }),
      },
    };
  }
  if (hasFilters) {
    return {
      icon: 'filter-off-outline',
      title: i18n.t('map.empty.filtersTitle'),
      message: i18n.t('map.empty.filtersMessage', { state: region.name }),
      action: clearAction,
    };
  }
  return {
    icon: 'map-clock-outline',
    title: i18n.t('map.empty.unpublishedTitle'),
    message: i18n.t('map.empty.unpublishedMessage'),
  };
}
