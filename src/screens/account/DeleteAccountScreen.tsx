import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsequenceList } from '../../components/account/ConsequenceList';
import { DeletionSheet } from '../../components/account/DeletionSheet';
import { ScreenIntro } from '../../components/account/ScreenIntro';
import { UnsentItemsWarning } from '../../components/account/UnsentItemsWarning';
import { OnlineButton } from '../../components/common/OnlineButton';
import { Screen } from '../../components/common/Screen';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { user, token } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <OnlineButton
          label={t('account.deletion.continue')}
          variant="destructive"
          offlineMessage={t('account.needsConnection')}
          onPress={() => (token ? setIsConfirming(true) : navigation.navigate('SignIn'))}
        />
      }
    >
      <ScreenIntro icon="delete-outline" color="negative" title={t('account.deletion.heading')} />
      <UnsentItemsWarning action="deletion" />
      <ConsequenceList
        title={t('account.deletion.erasedTitle')}
        icon="close-circle-outline"
        tone="negative"
        items={Object.values(t('account.deletion.erased', { returnObjects: true }))}
      />
      <ConsequenceList
        title={t('account.deletion.keptTitle')}
        icon="archive-outline"
        tone="positive"
        items={Object.values(t('account.deletion.kept', { returnObjects: true }))}
      />
      {isConfirming && user && token ? (
        <DeletionSheet email={user.email} onClose={() => setIsConfirming(false)} />
      ) : null}
    </Screen>
  );
}
