import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resetCodeRequestSchema } from '../../../domain/accounts/credentials';
import { EmailField } from '../../components/account/EmailField';
import { ResetCodeStep } from '../../components/account/ResetCodeStep';
import { ScreenIntro } from '../../components/account/ScreenIntro';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useFormSubmission } from '../../components/form/useFormSubmission';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { account } = useServices();
  const title = t(useSession().token ? 'account.reset.changeTitle' : 'account.reset.title');
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useSchemaForm(resetCodeRequestSchema, { email: route.params.email });
  const submission = useFormSubmission(form, async ({ email }) => {
    await account.requestResetCode(email);
    setRecipient(email);
  });
  const skipToCodeStep = form.handleSubmit(({ email }) => setRecipient(email));

  if (recipient) {
    return <ResetCodeStep title={title} email={recipient} onBack={() => setRecipient(null)} />;
  }
  return (
    <FormScreen
      title={title}
      footer={<SubmitFooter label={t('account.code.send')} submission={submission} />}
    >
      <ScreenIntro
        icon="lock-reset"
        title={t('account.reset.heading')}
        message={t('account.reset.message')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      <Button
        label={t('account.reset.hasCode')}
        variant="link"
        size="small"
        onPress={() => void skipToCodeStep()}
      />
    </FormScreen>
  );
}
