import { useTranslation } from 'react-i18next';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { Notice } from '../common/Notice';
import { useSendAction } from './useSendAction';

export function QueuedItemsNotice() {
  const { t } = useTranslation();
  const { token } = useSession();
  const sendAction = useSendAction();
  const items = usePersistedValue(useServices().field.outbox.store);
  const queuedItems = items.filter(({ status }) => status === 'queued');
  const [firstItem] = queuedItems;
  if (!firstItem) return null;

  const kind = queuedItems.every(item => item.kind === firstItem.kind) ? firstItem.kind : 'mixed';
  return (
    <Notice
      tone="caution"
      icon="cloud-clock-outline"
      title={t(`outbox.waiting.${kind}`, { count: queuedItems.length })}
      message={t(token ? 'outbox.waiting.message' : 'outbox.waiting.pausedMessage')}
      action={sendAction}
    />
  );
}
