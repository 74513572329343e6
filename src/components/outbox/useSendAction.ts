import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { Action } from '../common/Action';

/** "Send now", or sign-in while the outbox is paused. It is never disabled for being offline. */
export function useSendAction(): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, toast } = useServices();
  const { token } = useSession();
  const { mutate, isPending } = useMutation({
    mutationFn: field.sender.sendNow,
    onSuccess() {
      const isStillWaiting = field.outbox.getItems().some(({ status }) => status === 'queued');
      if (isStillWaiting) toast.setState({ message: t('outbox.stillWaiting') });
    },
  });

  if (!token) {
    const openSignIn = () => navigation.navigate('SignIn');
    return { label: t('outbox.signInToSend'), icon: 'login', onPress: openSignIn };
  }
  return { label: t('outbox.sendNow'), icon: 'send', isBusy: isPending, onPress: () => mutate() };
}
