import { useTranslation } from 'react-i18next';
import type { ObservationRecord } from '../../services/field/science/observationRecord';
import { Notice } from '../common/Notice';

const reasonTitleKeys = {
  queued: 'outbox.lastAttempt',
  sending: 'outbox.lastAttempt',
  failed: 'science.detail.failedTitle',
  rejected: 'outbox.draft.rejectionTitle',
} as const;

/** Why an observation is not with the agency yet. */
export function SyncNotice({ syncState, reason }: Pick<ObservationRecord, 'syncState' | 'reason'>) {
  const { t } = useTranslation();
  if (syncState === 'sent') return null;
  if (!reason) {
    return (
      <Notice tone="caution" icon="cloud-clock-outline" message={t('outbox.waiting.message')} />
    );
  }
  const tone = syncState === 'failed' || syncState === 'rejected' ? 'negative' : 'caution';
  return <Notice tone={tone} title={t(reasonTitleKeys[syncState])} message={reason} />;
}
