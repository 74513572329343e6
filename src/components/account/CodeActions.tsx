import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { Action } from '../common/Action';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Row } from '../common/Row';

interface CodeActionsProps {
  resendCode(): Promise<unknown>;
  /** Returns to the step that requested the code. */
  backAction: Action;
}

/** What a user can do when an emailed code does not arrive. */
export function CodeActions({ resendCode, backAction }: CodeActionsProps) {
  const { t } = useTranslation();
  const { toast } = useServices();
  const resending = useMutation({
    mutationFn: resendCode,
    onSuccess: () => toast.setState({ message: t('account.code.resent') }),
  });
  return (
    <>
      <ErrorNotice error={resending.error} />
      <Row isSpread wraps>
        <Button
          label={t('account.code.resend')}
          variant="link"
          size="small"
          isBusy={resending.isPending}
          onPress={() => resending.mutate()}
        />
        <Button {...backAction} variant="link" size="small" />
      </Row>
    </>
  );
}
