import { i18n } from '../../i18n';
import type { ObservationRecord } from '../../services/field/science/observationRecord';
import type { Tone } from '../../theme';
import type { IconName } from '../common/Icon';

type SyncState = ObservationRecord['syncState'];

const syncAppearance: Record<SyncState, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'cloud-clock-outline', tone: 'caution' },
  sending: { icon: 'cloud-upload-outline', tone: 'caution' },
  sent: { icon: 'check', tone: 'positive' },
  failed: { icon: 'cloud-alert-outline', tone: 'negative' },
  rejected: { icon: 'alert-circle-outline', tone: 'negative' },
};

export function getSyncBadge(syncState: SyncState) {
  return { ...syncAppearance[syncState], label: i18n.t(`science.syncStates.${syncState}`) };
}
