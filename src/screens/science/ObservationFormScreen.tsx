import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../components/fieldRecords/useDraft';
import { ObservationForm } from '../../components/science/ObservationForm';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

function ObservationDraftScreen({ navigation, route }: RootScreenProps<'ObservationForm'>) {
  const { t } = useTranslation();
  const { field, toast } = useServices();
  const { projectId, correctedId } = route.params;
  const openDraft = useCallback(
    () => field.observing.openDraft(projectId, correctedId),
    [field, projectId, correctedId],
  );
  const editor = useDraft(field.observing, openDraft);

  function showSubmittedObservation(): void {
    toast.setState({ message: t('science.form.saved') });
    navigation.popTo('MyObservations');
  }

  if (!editor) return null;
  return (
    <ObservationForm key={editor.draft.id} editor={editor} onSubmitted={showSubmittedObservation} />
  );
}

/** Another user can sign in over this screen after a 401, and then gets a draft of their own. */
export function ObservationFormScreen(props: RootScreenProps<'ObservationForm'>) {
  const { user } = useSession();
  return user && <ObservationDraftScreen key={user.id} {...props} />;
}
