import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { Notice } from '../common/Notice';

/** Lists the outbox, with what `occasion` means for it. Draws nothing when it is empty. */
export function UnsentItemsWarning({ occasion }: { occasion: 'signIn' | 'deletion' }) {
  const { t } = useTranslation();
  const { field } = useServices();
  const { user } = useSession();
  const count = usePersistedValue(field.outbox.store).length;
  if (!user || count === 0) return null;

  const lines = [
    t(`account.${occasion}.unsentMessage`, { email: user.email }),
    ...field.listUnsentItems().map(item => `• ${item.description}`),
  ];
  return (
    <Notice
      tone="caution"
      icon="cloud-upload-outline"
      title={t(`account.${occasion}.unsent`, { count })}
      message={lines.join('\n')}
    />
  );
}
