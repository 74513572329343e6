import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Column';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { IconDisc } from '../../components/common/IconDisc';
import { Notice } from '../../components/common/Notice';
import { OnlineButton } from '../../components/common/OnlineButton';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { getProjectIcon } from '../../components/science/getProjectIcon';
import { MyObservationsLink } from '../../components/science/MyObservationsLink';
import { ProjectBadges } from '../../components/science/ProjectBadges';
import { ProjectSpecies } from '../../components/science/ProjectSpecies';
import { useAccountGate } from '../../hooks/useAccountGate';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useProjects } from '../../hooks/useProjects';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';
import { isResumableDraft } from '../../services/field/drafts/draft';
import { hubColors, radii } from '../../theme';

export function ProjectScreen({ navigation, route }: RootScreenProps<'Project'>) {
  const { t } = useTranslation();
  const { field, toast } = useServices();
  const runWithAccount = useAccountGate();
  const { projectId } = route.params;
  const { state, findProject, hasJoined } = useProjects();
  const hasDraft = usePersistedValue(field.observing.drafts.store).some(
    draft => draft.projectId === projectId && isResumableDraft(draft),
  );
  const joining = useMutation({
    mutationFn: () => field.joinProject(projectId),
    onSuccess: () => toast.setState({ message: t('science.project.joinedMessage') }),
  });
  const leaving = useMutation({
    mutationFn: () => field.leaveProject(projectId),
    onSuccess: () => toast.setState({ message: t('science.project.leftMessage') }),
  });

  const project = findProject(projectId);
  if (!project) {
    return (
      <Screen title={t('science.project.title')}>
        <EmptyState icon="binoculars" title={t('science.project.missing')} />
      </Screen>
    );
  }

  const isJoined = hasJoined(projectId);
  const canOpenForm = hasDraft || (isJoined && project.active);
  const reportButton = (
    <Button
      label={t(hasDraft ? 'science.project.continueDraft' : 'science.project.report')}
      icon="binoculars"
      onPress={() => navigation.navigate('ObservationForm', { projectId })}
    />
  );
  const joinButton = project.active && (
    <>
      <ErrorNotice error={joining.error} />
      <OnlineButton
        label={t('science.project.join')}
        icon="account-plus-outline"
        offlineMessage={t('science.project.joinOffline')}
        isBusy={joining.isPending}
        onPress={() => runWithAccount(joining.mutate)}
      />
    </>
  );
  return (
    <Screen
      title={t('science.project.title')}
      onRefresh={state.refresh}
      footer={canOpenForm ? reportButton : joinButton}
    >
      <Column gap={12} style={styles.hero}>
        <IconDisc icon={getProjectIcon(project)} size={64} color="text" />
        <Text variant="title" role="heading">
          {project.title}
        </Text>
        {project.description ? <Text>{project.description}</Text> : null}
        <ProjectBadges project={project} isJoined={isJoined} />
      </Column>
      {!project.active && <Notice tone="hint" message={t('science.project.closedMessage')} />}
      <ProjectSpecies project={project} />
      {isJoined && (
        <>
          <MyObservationsLink />
          <ErrorNotice error={leaving.error} />
          <Button
            label={t('science.project.leave')}
            variant="link"
            size="small"
            isBusy={leaving.isPending}
            onPress={() => leaving.mutate()}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 20, borderRadius: radii.panel, backgroundColor: hubColors.science.ground },
});
