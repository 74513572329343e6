import { useTranslation } from 'react-i18next';
import { useProjects } from '../../hooks/useProjects';
import { hubColors } from '../../theme';
import { ChipGroup } from '../common/ChipGroup';
import { Column } from '../common/Column';
import { Field } from '../common/Field';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { getProjectIcon } from './getProjectIcon';

interface ProjectFieldProps {
  value: string;
  /** Lets an observation move to another project, as it must when its own has closed. */
  isEditable: boolean;
  error: string | undefined;
  onChange(projectId: string): void;
}

export function ProjectField({ value, isEditable, error, onChange }: ProjectFieldProps) {
  const { t } = useTranslation();
  const { state, findProject } = useProjects();
  const project = findProject(value);
  const label = t('science.fields.projectId');
  if (project && !isEditable) {
    return (
      <Row gap={12}>
        <IconDisc icon={getProjectIcon(project)} fill={hubColors.science.ground} />
        <Column gap={0} fills>
          <Text variant="caption">{label}</Text>
          <Text variant="cardTitle">{project.title}</Text>
        </Column>
      </Row>
    );
  }
  const openProjects = state.data?.filter(({ active }) => active) ?? [];
  const options = openProjects.map(({ id, title }) => ({ value: id, label: title }));
  return (
    <Field label={label} error={error}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
