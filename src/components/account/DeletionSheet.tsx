import { useTranslation } from 'react-i18next';
import { accountDeletionSchema } from '../../../domain/accounts/credentials';
import { useServices } from '../../hooks/useServices';
import { useOpenTab } from '../../navigation/useOpenTab';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { useFormSubmission } from '../form/useFormSubmission';
import { useSchemaForm } from '../form/useSchemaForm';
import { PasswordField } from './PasswordField';

export function DeletionSheet({ email, onClose }: { email: string; onClose(): void }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const openTab = useOpenTab();
  const form = useSchemaForm(accountDeletionSchema, { password: '' });
  const submission = useFormSubmission(form, async ({ password }) => {
    await account.deleteAccount(password);
    openTab({ screen: 'Account' });
  });
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('account.deletion.confirmTitle')}
      message={t('account.deletion.confirmMessage', { email })}
      cancelLabel={t('account.deletion.keep')}
      confirmLabel={t('account.deletion.confirm')}
      isBusy={submission.isPending}
      error={submission.error}
      onConfirm={submission.submit}
      onClose={onClose}
    >
      <PasswordField control={form.control} name="password" label={t('account.fields.password')} />
    </ConfirmSheet>
  );
}
