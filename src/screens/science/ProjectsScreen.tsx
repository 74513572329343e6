import { useTranslation } from 'react-i18next';
import type { Project } from '../../../domain/science/project';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { Text } from '../../components/common/Text';
import { MyObservationsLink } from '../../components/science/MyObservationsLink';
import { ProjectCard } from '../../components/science/ProjectCard';
import { useProjects } from '../../hooks/useProjects';
import { useSession } from '../../hooks/useSession';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { state, hasJoined } = useProjects();
  const projects = state.data ?? [];
  const canReport = (project: Project) => project.active && hasJoined(project.id);
  return (
    <ListScreen
      title={t('science.projects.title')}
      state={state}
      items={[...projects.filter(canReport), ...projects.filter(project => !canReport(project))]}
      getKey={project => project.id}
      renderItem={project => <ProjectCard project={project} isJoined={hasJoined(project.id)} />}
      emptyState={
        <EmptyState
          icon="binoculars"
          title={t('science.projects.emptyTitle')}
          message={t('science.projects.emptyMessage')}
        />
      }
    >
      <Text color="supporting">{t('science.projects.introduction')}</Text>
      {user && <MyObservationsLink />}
    </ListScreen>
  );
}
