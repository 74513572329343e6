import { useTranslation } from 'react-i18next';
import { checkCourseIsOpen, countSeatsLeft } from '../../../domain/courses/course';
import { describeViolation } from '../../../domain/rules/describeViolation';
import { CacheStatus } from '../../components/common/CacheStatus';
import { Notice } from '../../components/common/Notice';
import { OnlineButton } from '../../components/common/OnlineButton';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { CourseHero } from '../../components/courses/CourseHero';
import { CourseUnavailable } from '../../components/courses/CourseUnavailable';
import { ParticipantList } from '../../components/courses/ParticipantList';
import { useCourse } from '../../components/courses/useCourse';
import { VenueCard } from '../../components/courses/VenueCard';
import { useAccountGate } from '../../hooks/useAccountGate';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function CourseDetailScreen({ navigation, route }: RootScreenProps<'CourseDetail'>) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const { course, schedule, registrations } = useCourse(courseId);
  const now = useCurrentTime();
  const runWithAccount = useAccountGate();
  if (!course) return <CourseUnavailable />;

  const closure = checkCourseIsOpen(course, now);
  const ownRegistrations = registrations.filter(
    ({ eventId, status }) => eventId === courseId && status !== 'cancelled',
  );
  const hasRegistered = ownRegistrations.length > 0;
  const registerLabel = t(hasRegistered ? 'courses.addAnother' : 'courses.register');
  const openForm = () =>
    navigation.navigate('CourseRegistration', { courseId, startsBlank: hasRegistered });

  return (
    <Screen
      title={t('courses.detail.title')}
      onRefresh={schedule.refresh}
      footer={
        !closure && (
          <OnlineButton
            label={countSeatsLeft(course) === 0 ? t('courses.joinWaitlist') : registerLabel}
            offlineMessage={t('courses.offline')}
            onPress={() => runWithAccount(openForm)}
          />
        )
      }
    >
      <CourseHero course={course} showsSeats={!closure} />
      {closure && <Notice tone="caution" message={describeViolation(closure)} />}
      {hasRegistered && <ParticipantList registrations={ownRegistrations} />}
      <Section title={t('courses.detail.venue')}>
        <VenueCard course={course} />
      </Section>
      {course.description ? (
        <Section title={t('courses.detail.about')}>
          <Text selectable>{course.description}</Text>
        </Section>
      ) : null}
      <CacheStatus state={schedule} />
    </Screen>
  );
}
