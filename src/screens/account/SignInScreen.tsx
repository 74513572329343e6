import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { loginSchema } from '../../../domain/accounts/credentials';
import { AlternativeAction } from '../../components/account/AlternativeAction';
import { EmailField } from '../../components/account/EmailField';
import { LandscapeCard } from '../../components/account/LandscapeCard';
import { PasswordField } from '../../components/account/PasswordField';
import { UnsentItemsWarning } from '../../components/account/UnsentItemsWarning';
import { useFinishAuthentication } from '../../components/account/useFinishAuthentication';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { FormScreen } from '../../components/form/FormScreen';
import { getNextFieldProps } from '../../components/form/getNextFieldProps';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useFormSubmission } from '../../components/form/useFormSubmission';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { account, session } = useServices();
  // Read once, so that the screen does not change while it closes after a sign-in.
  const [expiredUser] = useState(() => session.state.getState().user);
  const finishAuthentication = useFinishAuthentication();
  const form = useSchemaForm(loginSchema, {
    email: route.params?.email ?? expiredUser?.email ?? '',
    password: '',
  });
  const submission = useFormSubmission(form, async login => {
    await account.signIn(login);
    finishAuthentication();
  });

  const dismissButton = (
    <Button
      label={t('account.signIn.dismiss')}
      variant="link"
      size="small"
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <FormScreen
      title={t('common.signIn')}
      headerAction={expiredUser && dismissButton}
      footer={<SubmitFooter label={t('common.signIn')} submission={submission} />}
    >
      {expiredUser ? (
        <>
          <Notice
            icon="lock-clock"
            title={t('account.signIn.expiredTitle')}
            message={t('account.signIn.expiredMessage')}
          />
          <UnsentItemsWarning action="signIn" />
        </>
      ) : (
        <LandscapeCard title={t('account.signIn.heading')} message={t('account.signIn.message')} />
      )}
      <EmailField control={form.control} name="email" {...getNextFieldProps(form, 'password')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        onSubmitEditing={submission.submit}
      />
      <Button
        label={t('account.signIn.forgotPassword')}
        variant="link"
        size="small"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        style={styles.forgotPassword}
      />
      <AlternativeAction
        question={t('account.signIn.noAccount')}
        label={t('common.createAccount')}
        onPress={() => navigation.replace('SignUp', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -12 },
});
