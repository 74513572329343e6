import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { OnlineButton } from '../common/OnlineButton';
import { FooterAlert } from './FooterAlert';
import type { useFormSubmission } from './useFormSubmission';

interface SubmitFooterProps {
  label: string;
  submission: ReturnType<typeof useFormSubmission>;
  offlineMessage?: string;
}

/** The footer of a form that needs a connection. A failure shows here, clear of the keyboard. */
export function SubmitFooter({ label, submission, offlineMessage }: SubmitFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      {submission.error && <FooterAlert message={describeError(submission.error)} />}
      <OnlineButton
        label={label}
        offlineMessage={offlineMessage ?? t('account.needsConnection')}
        isBusy={submission.isPending}
        onPress={submission.submit}
      />
    </>
  );
}
