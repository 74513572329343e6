import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUpcoming, type Registration } from '../../../domain/courses/registration';
import { sortRegistrations } from '../../../domain/courses/sortRegistrations';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListScreen } from '../../components/common/ListScreen';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SignInPrompt } from '../../components/common/SignInPrompt';
import { CancellationSheet } from '../../components/courses/CancellationSheet';
import { RegistrationCard } from '../../components/courses/RegistrationCard';
import { RegistrationResult } from '../../components/courses/RegistrationResult';
import { useAccountGate } from '../../hooks/useAccountGate';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function MyRegistrationsScreen({ navigation, route }: RootScreenProps<'MyRegistrations'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const state = useResource(useServices().courses.registrations);
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const runWithAccount = useAccountGate();
  const [registrationToCancel, setRegistrationToCancel] = useState<Registration | null>(null);

  if (!user) {
    return (
      <Screen title={t('courses.registrations.title')}>
        <SignInPrompt
          icon="calendar-check-outline"
          title={t('courses.registrations.guestTitle')}
          message={t('courses.registrations.guestMessage')}
        />
      </Screen>
    );
  }

  const registrations = sortRegistrations(state.data ?? [], now);
  const newRegistration = registrations.find(({ id }) => id === route.params?.newRegistrationId);
  const browseAction = {
    label: t('courses.browse'),
    onPress: () => navigation.navigate('Courses', undefined, { pop: true }),
  };
  return (
    <ListScreen
      // The key resets the scroll position, so that a new result is in view.
      key={route.params?.newRegistrationId}
      title={t('courses.registrations.title')}
      headerAction={<IconButton {...browseAction} icon="calendar-search" color="heading" />}
      state={state}
      items={registrations}
      getKey={registration => registration.id}
      renderItem={registration => (
        <RegistrationCard
          registration={registration}
          onCancel={() => runWithAccount(() => setRegistrationToCancel(registration))}
        />
      )}
      emptyState={
        <EmptyState
          icon="school-outline"
          title={t('courses.registrations.emptyTitle')}
          message={t('courses.registrations.emptyMessage')}
          action={browseAction}
        />
      }
    >
      {newRegistration && <RegistrationResult registration={newRegistration} />}
      {!isOnline && registrations.some(registration => isUpcoming(registration, now)) && (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          message={t('courses.registrations.offline')}
        />
      )}
      {registrationToCancel && (
        <CancellationSheet
          registration={registrationToCancel}
          onClose={() => setRegistrationToCancel(null)}
        />
      )}
    </ListScreen>
  );
}
