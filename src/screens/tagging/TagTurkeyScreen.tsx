import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { ResourcePlaceholder } from '../../components/common/ResourcePlaceholder';
import { Screen } from '../../components/common/Screen';
import { SignInPrompt } from '../../components/common/SignInPrompt';
import { useDraft } from '../../components/fieldRecords/useDraft';
import { TagForm } from '../../components/tagging/TagForm';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useTurkeyPermits } from '../../hooks/useTurkeyPermits';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

function TagDraftScreen({ navigation, route }: RootScreenProps<'TagTurkey'>) {
  const { tagging } = useServices().field;
  const correctedId = route.params?.correctedId;
  const openDraft = useCallback(() => tagging.openDraft(correctedId), [tagging, correctedId]);
  const editor = useDraft(tagging, openDraft);
  if (!editor) return null;
  return (
    <TagForm
      key={editor.draft.id}
      editor={editor}
      onSubmitted={tagId => navigation.replace('TagDetail', { tagId })}
    />
  );
}

/** An expired sign-in does not block the form: the tag waits in the outbox. */
export function TagTurkeyScreen(props: RootScreenProps<'TagTurkey'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { state, permits } = useTurkeyPermits();
  if (user && permits.length > 0) return <TagDraftScreen key={user.id} {...props} />;

  const { navigation } = props;
  return (
    <Screen title={t('tagging.title')}>
      {!user && (
        <SignInPrompt
          icon="turkey"
          title={t('tagging.guest.title')}
          message={t('tagging.guest.message')}
        />
      )}
      {user && !state.data && <ResourcePlaceholder state={state} />}
      {user && state.data && (
        <EmptyState
          icon="turkey"
          title={t('tagging.noPermit.title')}
          message={t('tagging.noPermit.message')}
          action={{
            label: t('tagging.noPermit.action'),
            onPress: () => navigation.navigate('Store', { activity: 'hunt' }),
          }}
          secondaryAction={{
            label: t('tagging.harvests.title'),
            onPress: () => navigation.popTo('MyHarvests'),
          }}
        />
      )}
    </Screen>
  );
}
