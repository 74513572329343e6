import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { region } from '../../../region/region';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useOrigin } from '../../hooks/useOrigin';
import type { LocationStatus } from '../../services/places/createOriginService';
import type { Action } from '../common/Action';
import type { EmptyStateProps } from '../common/EmptyState';
import type { IconName } from '../common/Icon';

type PromptName = LocationStatus | 'approximate';

/** Explains the location status, and offers a town search beside the remedy that fits the status. */
export function useOriginPrompt(onNavigate?: () => void): EmptyStateProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { origin, status, requestLocation } = useOrigin();
  const { openSettings } = useExternalActions();

  const requestAction = { label: t('map.origin.useLocation'), onPress: requestLocation };
  const retryAction = { label: t('common.retry'), onPress: requestLocation };
  const settingsAction = { label: t('map.origin.openSettings'), onPress: openSettings };
  const remedies: Record<PromptName, { icon: IconName; secondaryAction?: Action }> = {
    notGranted: { icon: 'map-marker-radius-outline', secondaryAction: requestAction },
    searching: { icon: 'crosshairs-question' },
    found: { icon: 'home-city-outline', secondaryAction: requestAction },
    approximate: { icon: 'crosshairs', secondaryAction: settingsAction },
    denied: { icon: 'map-marker-off-outline', secondaryAction: requestAction },
    blocked: { icon: 'map-marker-off-outline', secondaryAction: settingsAction },
    disabled: { icon: 'crosshairs-off', secondaryAction: retryAction },
    timeout: { icon: 'satellite-variant', secondaryAction: retryAction },
    outsideState: { icon: 'sign-direction' },
  };
  const isApproximate = status === 'found' && origin?.source === 'device' && origin.isApproximate;
  const promptName = isApproximate ? 'approximate' : status;

  function openTownSearch(): void {
    onNavigate?.();
    navigation.navigate('ChooseTown');
  }

  return {
    ...remedies[promptName],
    title: t(`map.origin.prompts.${promptName}.title`, { state: region.name }),
    message: t(`map.origin.prompts.${promptName}.message`),
    action: { label: t('map.origin.searchTown'), onPress: openTownSearch },
  };
}
