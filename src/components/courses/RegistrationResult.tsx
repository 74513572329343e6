import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Registration } from '../../../domain/courses/registration';
import { OnlineButton } from '../common/OnlineButton';
import { ResultHero } from '../common/ResultHero';

/** Confirms a new registration, and offers the next one for the same course. */
export function RegistrationResult({ registration }: { registration: Registration }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, participantName: name, eventId: courseId } = registration;
  if (status === 'cancelled') return null;
  return (
    <>
      <ResultHero
        icon={status === 'registered' ? 'check-bold' : 'timer-sand'}
        tone={status === 'registered' ? 'positive' : 'caution'}
        title={t(`courses.registrations.${status}Title`, { name })}
        message={t(`courses.registrations.${status}Message`)}
      />
      <OnlineButton
        label={t('courses.addAnother')}
        icon="account-plus-outline"
        offlineMessage={t('courses.offline')}
        onPress={() => navigation.navigate('CourseRegistration', { courseId, startsBlank: true })}
      />
    </>
  );
}
