import { useTranslation } from 'react-i18next';
import type { ResourceState } from '../../hooks/useResource';
import { useOpenTab } from '../../navigation/useOpenTab';
import { EmptyState } from '../common/EmptyState';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { Screen } from '../common/Screen';
import { useSavedWaters } from '../savedWaters/useSavedWaters';

interface MissingPlaceProps {
  placeId: string;
  state: ResourceState<unknown>;
}

/** The screen for a place that is not downloaded yet, or that the agency has removed. */
export function MissingPlace({ placeId, state }: MissingPlaceProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { isSaved, removeWater } = useSavedWaters();
  // A copy that could not be updated may merely be older than the place.
  const isRemoved = state.data !== undefined && !state.isFetching && !state.error;
  const openMap = () => openTab({ screen: 'Map' });
  const removeAction = {
    label: t('placeDetail.removed.unsave'),
    onPress: () => removeWater(placeId),
  };
  return (
    <Screen title={t('placeDetail.title')}>
      {isRemoved ? (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('placeDetail.removed.title')}
          message={t('placeDetail.removed.message')}
          action={{ label: t('placeDetail.removed.action'), icon: 'map-outline', onPress: openMap }}
          secondaryAction={isSaved(placeId) ? removeAction : undefined}
        />
      ) : (
        <ResourcePlaceholder state={state} />
      )}
    </Screen>
  );
}
