import { ApiError } from '../services/api/ApiError';
import { StorageError } from '../stores/persistence/StorageError';
import { i18n } from './index';

/** A sentence fit to show for any failed action. The server's own reason comes first. */
export function describeError(error: unknown): string {
  if (error instanceof StorageError) return i18n.t('common.errors.storage');
  if (!(error instanceof ApiError)) return i18n.t('common.errors.unexpected');
  const serverMessage = error.failure === 'unauthorized' ? undefined : error.response?.message;
  return serverMessage ?? i18n.t(`common.errors.${error.failure}`);
}
