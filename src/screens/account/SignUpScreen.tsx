import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { signUpSchema } from '../../../domain/accounts/credentials';
import { AlternativeAction } from '../../components/account/AlternativeAction';
import { EmailField } from '../../components/account/EmailField';
import { LandscapeCard } from '../../components/account/LandscapeCard';
import { PasswordField } from '../../components/account/PasswordField';
import { useFinishAuthentication } from '../../components/account/useFinishAuthentication';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { getNextFieldProps } from '../../components/form/getNextFieldProps';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useFormSubmission } from '../../components/form/useFormSubmission';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function SignUpScreen({ navigation, route }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const { account } = useServices();
  const [id] = useState(() => generateUuid());
  const finishAuthentication = useFinishAuthentication();
  const form = useSchemaForm(signUpSchema, { email: route.params?.email ?? '', password: '' });
  const submission = useFormSubmission(form, async credentials => {
    await account.signUp({ ...credentials, id });
    finishAuthentication();
  });

  return (
    <FormScreen
      title={t('common.createAccount')}
      footer={<SubmitFooter label={t('common.createAccount')} submission={submission} />}
    >
      <LandscapeCard title={t('account.signUp.heading')} message={t('account.signUp.message')} />
      <EmailField control={form.control} name="email" {...getNextFieldProps(form, 'password')} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        onSubmitEditing={submission.submit}
      />
      <Button
        label={t('account.signUp.privacy')}
        icon="shield-lock-outline"
        variant="link"
        size="small"
        onPress={() => navigation.navigate('Privacy')}
        style={styles.privacy}
      />
      <AlternativeAction
        question={t('account.signUp.hasAccount')}
        label={t('common.signIn')}
        onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  privacy: { alignSelf: 'flex-start', marginVertical: -12 },
});
