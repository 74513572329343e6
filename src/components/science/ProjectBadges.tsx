import { useTranslation } from 'react-i18next';
import type { Project } from '../../../domain/science/project';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';

export function ProjectBadges({ project, isJoined }: { project: Project; isJoined: boolean }) {
  const { t } = useTranslation();
  const { taxonIds, observationCount, active } = project;
  const speciesLabel =
    taxonIds.length === 0
      ? t('science.project.anySpecies')
      : t('science.project.speciesCount', { count: taxonIds.length });
  return (
    <Row gap={6} wraps>
      {isJoined && <Badge tone="positive" icon="check" label={t('science.project.joined')} />}
      {!active && <Badge tone="hint" icon="lock-outline" label={t('science.project.closed')} />}
      <Badge label={speciesLabel} />
      {observationCount > 0 && (
        <Badge label={t('science.project.observationCount', { count: observationCount })} />
      )}
    </Row>
  );
}
