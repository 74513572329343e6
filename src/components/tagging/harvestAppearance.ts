import type { Harvest } from '../../services/field/tagging/harvest';
import type { Tone } from '../../theme';
import type { IconName } from '../common/Icon';

export const harvestAppearance: Record<Harvest['status'], { icon: IconName; tone: Tone }> = {
  queued: { icon: 'cloud-clock-outline', tone: 'caution' },
  submitted: { icon: 'cloud-upload-outline', tone: 'caution' },
  confirmed: { icon: 'check-decagram', tone: 'positive' },
  rejected: { icon: 'alert-circle-outline', tone: 'negative' },
};
