import { useTranslation } from 'react-i18next';
import { formatBirthDateInput } from '../../../domain/accounts/birthDate';
import { hasProfile } from '../../../domain/accounts/user';
import { countSeatsLeft } from '../../../domain/courses/course';
import { participantSchema, type Participant } from '../../../domain/courses/registration';
import { suggestParticipants } from '../../../domain/courses/suggestParticipants';
import { CourseHeading } from '../../components/courses/CourseHeading';
import { CourseUnavailable } from '../../components/courses/CourseUnavailable';
import { ParticipantChips } from '../../components/courses/ParticipantChips';
import { useCourse } from '../../components/courses/useCourse';
import { WaitlistNotice } from '../../components/courses/WaitlistNotice';
import { BirthDateField } from '../../components/form/BirthDateField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { DoubleTapGuard } from '../../components/form/DoubleTapGuard';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { getNextFieldProps } from '../../components/form/getNextFieldProps';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useFormSubmission } from '../../components/form/useFormSubmission';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

function getFormValues(participant?: Participant | null): Participant {
  return {
    participantName: participant?.participantName ?? '',
    participantDob: formatBirthDateInput(participant?.participantDob ?? ''),
  };
}

export function CourseRegistrationScreen({
  navigation,
  route,
}: RootScreenProps<'CourseRegistration'>) {
  const { t } = useTranslation();
  const { courseId, startsBlank } = route.params;
  const { courses } = useServices();
  const { user } = useSession();
  const { course, registrations } = useCourse(courseId);
  const seatsLeft = course ? countSeatsLeft(course) : 0;
  const suggestions =
    user && hasProfile(user) ? suggestParticipants(user, registrations, courseId) : [];
  const accountHolder = suggestions.find(suggestion => suggestion.isAccountHolder);

  const form = useSchemaForm(participantSchema, getFormValues(startsBlank ? null : accountHolder));
  const submission = useFormSubmission(form, async participant => {
    const request = { ...participant, eventId: courseId, requiresSeat: seatsLeft > 0 };
    const { id } = await courses.registerParticipant(request);
    if (navigation.isFocused()) navigation.popTo('MyRegistrations', { newRegistrationId: id });
  });
  function selectParticipant(participant: Participant | null): void {
    form.reset(getFormValues(participant), { keepFieldsRef: true });
    if (!participant) form.setFocus('participantName');
  }

  if (!course) return <CourseUnavailable />;

  const actionLabel = t(seatsLeft > 0 ? 'courses.register' : 'courses.joinWaitlist');
  return (
    <FormScreen
      title={actionLabel}
      footer={
        <DoubleTapGuard>
          <SubmitFooter
            label={actionLabel}
            offlineMessage={t('courses.offline')}
            submission={submission}
          />
        </DoubleTapGuard>
      }
    >
      <CourseHeading course={course} />
      <WaitlistNotice seatsLeft={seatsLeft} />
      <ParticipantChips
        suggestions={suggestions}
        currentName={form.watch('participantName')}
        onSelect={selectParticipant}
      />
      <FormTextField
        control={form.control}
        name="participantName"
        label={t('courses.form.name')}
        autoFocus={startsBlank}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...getNextFieldProps(form, 'participantDob')}
      />
      <BirthDateField control={form.control} name="participantDob" autoComplete="off" />
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </FormScreen>
  );
}
