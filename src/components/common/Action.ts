import type { IconName } from './Icon';

/** A button that a container draws in its own style. */
export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
  'aria-label'?: string;
  isBusy?: boolean;
}
