import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import { MyObservationsScreen } from './MyObservationsScreen';
import { ObservationDetailScreen } from './ObservationDetailScreen';
import { ObservationFormScreen } from './ObservationFormScreen';
import { ProjectScreen } from './ProjectScreen';
import { ProjectsScreen } from './ProjectsScreen';

export type ScienceParams = {
  Projects: undefined;
  Project: { projectId: string };
  /** `correctedId` names a rejected observation to correct. */
  ObservationForm: { projectId: string; correctedId?: string };
  ObservationDetail: { observationId: string };
  MyObservations: undefined;
};

export const scienceScreens: ScreenRegistry<ScienceParams> = {
  Projects: ProjectsScreen,
  Project: ProjectScreen,
  ObservationForm: ObservationFormScreen,
  ObservationDetail: ObservationDetailScreen,
  MyObservations: MyObservationsScreen,
};
