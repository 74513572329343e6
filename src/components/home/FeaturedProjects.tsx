import { useTranslation } from 'react-i18next';
import { useProjects } from '../../hooks/useProjects';
import { Section } from '../common/Section';
import { ProjectCard } from '../science/ProjectCard';

const MAX_PROJECT_COUNT = 3;

/** The open projects with the most observations. */
export function FeaturedProjects() {
  const { t } = useTranslation();
  const { state, hasJoined } = useProjects();
  const projects = (state.data ?? [])
    .filter(project => project.active)
    .sort((first, second) => second.observationCount - first.observationCount)
    .slice(0, MAX_PROJECT_COUNT);
  if (projects.length === 0) return null;
  return (
    <Section title={t('home.featuredProjects')}>
      {projects.map(project => (
        <ProjectCard key={project.id} project={project} isJoined={hasJoined(project.id)} />
      ))}
    </Section>
  );
}
