import { useTranslation } from 'react-i18next';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { Notice } from '../common/Notice';

/** Tells what `action` means for the outbox. Draws nothing when the outbox is empty. */
export function UnsentItemsWarning({ action }: { action: 'signIn' | 'signOut' | 'deletion' }) {
  const { t } = useTranslation();
  const { field } = useServices();
  const { user } = useSession();
  const count = usePersistedValue(field.outbox.store).length;
  if (!user || count === 0) return null;

  const itemList = field
    .listUnsentItems()
    .map(item => `• ${item.description}`)
    .join('\n');
  return (
    <Notice
      tone="caution"
      icon="cloud-upload-outline"
      title={t(action === 'deletion' ? 'account.unsent.lost' : 'account.unsent.waiting', { count })}
      message={t(`account.unsent.${action}`, { email: user.email, itemList })}
    />
  );
}
