import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../i18n/describeError';
import type { ObservationRecord } from '../../services/field/science/observationRecord';
import { Button } from '../common/Button';

interface RetryButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'size'> {
  observation: ObservationRecord;
}

/** Queues a failed observation again. */
export function RetryButton({ observation, ...buttonProps }: RetryButtonProps) {
  const { t } = useTranslation();
  const { field, toast } = useServices();
  const retry = useMutation({
    mutationFn: () => field.sender.retryItem(observation.id),
    onError: error => toast.setState({ message: describeError(error) }),
  });
  return (
    <Button
      {...buttonProps}
      label={t('science.observations.retry')}
      aria-label={t('science.observations.retryLabel', { name: observation.taxonName })}
      icon="refresh"
      onPress={() => retry.mutate()}
    />
  );
}
