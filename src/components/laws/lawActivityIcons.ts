import type { LawActivity } from '../../../domain/laws/lawSection';
import type { IconName } from '../common/Icon';

export const lawActivityIcons: Record<LawActivity, IconName> = {
  fish: 'fish',
  hunt: 'bow-arrow',
  trap: 'paw',
  boat: 'sail-boat',
  ride: 'snowmobile',
};
