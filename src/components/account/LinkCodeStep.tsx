import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { linkConfirmationSchema, type CustomerClaim } from '../../../domain/accounts/customerLink';
import { useServices } from '../../hooks/useServices';
import { FormScreen } from '../form/FormScreen';
import { SubmitFooter } from '../form/SubmitFooter';
import { useFormSubmission } from '../form/useFormSubmission';
import { useSchemaForm } from '../form/useSchemaForm';
import { CodeActions } from './CodeActions';
import { CodeField } from './CodeField';
import { ScreenIntro } from './ScreenIntro';

export interface AcceptedClaim {
  claim: CustomerClaim;
  maskedEmail: string;
}

export function LinkCodeStep({ claim, maskedEmail, onBack }: AcceptedClaim & { onBack(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, toast } = useServices();
  const form = useSchemaForm(linkConfirmationSchema, { code: '' });
  const submission = useFormSubmission(form, async ({ code }) => {
    await account.linkCustomer(code);
    toast.setState({ message: t('account.link.done') });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormScreen
      title={t('account.link.title')}
      footer={<SubmitFooter label={t('account.link.submit')} submission={submission} />}
    >
      <ScreenIntro
        icon="email-open-outline"
        title={t('account.code.heading')}
        message={t('account.link.codeMessage', { email: maskedEmail })}
      />
      <CodeField control={form.control} name="code" />
      <CodeActions
        resendCode={() => account.requestLinkCode(claim)}
        backAction={{ label: t('account.link.changeDetails'), onPress: onBack }}
      />
    </FormScreen>
  );
}
