import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { Screen } from '../../components/common/Screen';
import { SignInPrompt } from '../../components/common/SignInPrompt';
import { QueuedItemsNotice } from '../../components/outbox/QueuedItemsNotice';
import { DraftLinks } from '../../components/science/DraftLinks';
import { ObservationCard } from '../../components/science/ObservationCard';
import { ReportButton } from '../../components/science/ReportButton';
import { useObservations } from '../../hooks/useObservations';
import { useProjects } from '../../hooks/useProjects';
import { useSession } from '../../hooks/useSession';

export function MyObservationsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { state, observations } = useObservations();
  const { findProject } = useProjects();
  if (!user) {
    return (
      <Screen title={t('science.observations.title')}>
        <SignInPrompt
          icon="binoculars"
          title={t('science.observations.guestTitle')}
          message={t('science.observations.guestMessage')}
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('science.observations.title')}
      state={state}
      items={observations}
      getKey={observation => observation.id}
      renderItem={observation => (
        <ObservationCard observation={observation} project={findProject(observation.projectId)} />
      )}
      emptyState={
        <EmptyState
          icon="binoculars"
          title={t('science.observations.emptyTitle')}
          message={t('science.observations.emptyMessage')}
        />
      }
      footer={<ReportButton />}
    >
      <DraftLinks />
      <QueuedItemsNotice />
    </ListScreen>
  );
}
