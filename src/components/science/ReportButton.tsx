import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjects } from '../../hooks/useProjects';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { getProjectIcon } from './getProjectIcon';

/** Opens the form for a joined project, asking which if there are several, or leads to joining. */
export function ReportButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, hasJoined } = useProjects();
  const [isChoosing, setIsChoosing] = useState(false);
  const projects = state.data?.filter(({ id, active }) => active && hasJoined(id)) ?? [];
  const [firstProject] = projects;

  function openForm(projectId: string): void {
    setIsChoosing(false);
    navigation.navigate('ObservationForm', { projectId });
  }

  if (!firstProject) {
    const openProjects = () => navigation.navigate('Projects', undefined, { pop: true });
    return <Button label={t('science.observations.browse')} onPress={openProjects} />;
  }
  return (
    <>
      <Button
        label={t('science.project.report')}
        icon="binoculars"
        onPress={() => (projects.length === 1 ? openForm(firstProject.id) : setIsChoosing(true))}
      />
      <Sheet
        isVisible={isChoosing}
        title={t('science.observations.chooseProject')}
        onClose={() => setIsChoosing(false)}
      >
        <RowGroup>
          {projects.map(project => (
            <ListRow
              key={project.id}
              icon={getProjectIcon(project)}
              label={project.title}
              onPress={() => openForm(project.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
