import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { UnsentItemsWarning } from './UnsentItemsWarning';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { account, toast } = useServices();
  const signingOut = useMutation({
    mutationFn: account.signOut,
    onSuccess: () => toast.setState({ message: t('account.signOut.done') }),
  });
  return (
    <ConfirmSheet
      isVisible
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.label')}
      isBusy={signingOut.isPending}
      onConfirm={signingOut.mutate}
      onClose={onClose}
    >
      <UnsentItemsWarning action="signOut" />
    </ConfirmSheet>
  );
}
