import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { SignInPrompt } from '../../components/common/SignInPrompt';

export function VehicleSignInScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <SignInPrompt
        icon="sail-boat"
        title={t('vehicles.signInTitle')}
        message={t('vehicles.emptyMessage')}
      />
    </Screen>
  );
}
