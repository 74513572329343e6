import { useTranslation } from 'react-i18next';
import { passwordResetSchema } from '../../../domain/accounts/credentials';
import { useServices } from '../../hooks/useServices';
import { FormScreen } from '../form/FormScreen';
import { getNextFieldProps } from '../form/getNextFieldProps';
import { SubmitFooter } from '../form/SubmitFooter';
import { useFormSubmission } from '../form/useFormSubmission';
import { useSchemaForm } from '../form/useSchemaForm';
import { CodeActions } from './CodeActions';
import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';
import { ScreenIntro } from './ScreenIntro';
import { useFinishAuthentication } from './useFinishAuthentication';

interface ResetCodeStepProps {
  title: string;
  email: string;
  onBack(): void;
}

export function ResetCodeStep({ title, email, onBack }: ResetCodeStepProps) {
  const { t } = useTranslation();
  const { account, toast } = useServices();
  const finishAuthentication = useFinishAuthentication();
  const form = useSchemaForm(passwordResetSchema, { email, code: '', password: '' });
  const submission = useFormSubmission(form, async reset => {
    await account.resetPassword(reset);
    finishAuthentication();
    toast.setState({ message: t('account.reset.done') });
  });

  return (
    <FormScreen
      title={title}
      footer={<SubmitFooter label={t('account.reset.submit')} submission={submission} />}
    >
      <ScreenIntro
        icon="email-open-outline"
        title={t('account.code.heading')}
        message={t('account.reset.codeMessage', { email })}
      />
      <CodeField control={form.control} name="code" {...getNextFieldProps(form, 'password')} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('account.fields.newPassword')}
        onSubmitEditing={submission.submit}
      />
      <CodeActions
        resendCode={() => account.requestResetCode(email)}
        backAction={{ label: t('account.reset.changeEmail'), onPress: onBack }}
      />
    </FormScreen>
  );
}
