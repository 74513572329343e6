import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../domain/format/formatDate';
import { formatNumber, formatPosition } from '../../../domain/format/formatNumber';
import { region } from '../../../region/region';
import { useProjects } from '../../hooks/useProjects';
import { describePosition } from '../../i18n/describePosition';
import type { ObservationRecord } from '../../services/field/science/observationRecord';
import { DetailRow } from '../common/DetailRow';
import { RowGroup } from '../common/RowGroup';

export function ObservationFacts({ observation }: { observation: ObservationRecord }) {
  const { t } = useTranslation();
  const project = useProjects().findProject(observation.projectId);
  const dateTime = formatDateTime(observation.observedAt, region.timeZone);
  return (
    <RowGroup>
      <DetailRow label={t('science.fields.count')} value={formatNumber(observation.count)} />
      <DetailRow label={t('science.fields.observedAt')} value={dateTime} />
      {project && <DetailRow label={t('science.fields.projectId')} value={project.title} />}
      <DetailRow label={t('science.fields.position')} value={describePosition(observation)} />
      <DetailRow label={t('outbox.position.coordinates')} value={formatPosition(observation)} />
    </RowGroup>
  );
}
