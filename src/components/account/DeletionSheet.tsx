import { useTranslation } from 'react-i18next';
import { accountDeletionSchema } from '../../../domain/accounts/credentials';
import { useServices } from '../../hooks/useServices';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { useFormSubmission } from '../form/useFormSubmission';
import { useSchemaForm } from '../form/useSchemaForm';
import { PasswordField } from './PasswordField';

export function DeletionSheet({ email, onClose }: { email: string; onClose(): void }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const form = useSchemaForm(accountDeletionSchema, { password: '' });
  // The navigator closes this screen once the user is gone.
  const submission = useFormSubmission(form, ({ password }) => account.deleteAccount(password));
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
