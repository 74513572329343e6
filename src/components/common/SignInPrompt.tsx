import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** What a guest sees in place of private content. Both actions return to the current screen. */
export function SignInPrompt(props: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
      secondaryAction={{
        label: t('common.createAccount'),
        onPress: () => navigation.navigate('SignUp'),
      }}
    />
  );
}
