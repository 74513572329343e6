import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ResourceState } from '../../hooks/useResource';
import { describeError } from '../../i18n/describeError';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { useRetryAction } from './useRetryAction';

/** Stands in for a resource that has never been downloaded: a skeleton, or the failure and a retry. */
export function ResourcePlaceholder({ state }: { state: ResourceState<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryAction = useRetryAction(state);
  if (!state.error) return <LoadingState />;
  return (
    <EmptyState
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={t('common.notDownloaded.title')}
      message={isOnline ? describeError(state.error) : t('common.notDownloaded.offlineMessage')}
      action={retryAction}
    />
  );
}
