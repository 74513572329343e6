import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Registration } from '../../../domain/courses/registration';
import { useServices } from '../../hooks/useServices';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface CancellationSheetProps {
  registration: Registration;
  onClose(): void;
}

export function CancellationSheet({ registration, onClose }: CancellationSheetProps) {
  const { t } = useTranslation();
  const { courses, toast } = useServices();
  const cancellation = useMutation({
    mutationFn: () => courses.cancelRegistration(registration.id),
    onSuccess() {
      toast.setState({ message: t('courses.cancellation.done') });
      onClose();
    },
  });
  const status = registration.status === 'waitlisted' ? 'waitlisted' : 'registered';
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('courses.cancellation.title')}
      message={t(`courses.cancellation.${status}`, {
        name: registration.participantName,
        title: registration.course.title,
      })}
      cancelLabel={t('courses.cancellation.keep')}
      confirmLabel={t('courses.cancellation.confirm')}
      isBusy={cancellation.isPending}
      error={cancellation.error}
      onConfirm={cancellation.mutate}
      onClose={onClose}
    />
  );
}
