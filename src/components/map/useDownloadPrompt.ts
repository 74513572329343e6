import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PlacesState } from '../../hooks/usePlaces';
import { describeError } from '../../i18n/describeError';
import type { EmptyStateProps } from '../common/EmptyState';
import { useRetryAction } from '../common/useRetryAction';

/** What to show while the places have never been downloaded. */
export function useDownloadPrompt(places: PlacesState): EmptyStateProps {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryAction = useRetryAction(places);
  if (!places.error) {
    return {
      icon: 'cloud-download-outline',
      title: t('map.downloading.title'),
      message: t('map.downloading.message'),
    };
  }
  return {
    icon: isOnline ? 'cloud-alert-outline' : 'cloud-off-outline',
    title: t('common.notDownloaded.title'),
    message: isOnline ? describeError(places.error) : t('common.notDownloaded.offlineMessage'),
    action: retryAction,
  };
}
