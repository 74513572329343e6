import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { Screen } from '../../components/common/Screen';
import { SignInPrompt } from '../../components/common/SignInPrompt';
import { QueuedItemsNotice } from '../../components/outbox/QueuedItemsNotice';
import { HarvestCard } from '../../components/tagging/HarvestCard';
import { SeasonSummary } from '../../components/tagging/SeasonSummary';
import { useHarvests } from '../../hooks/useHarvests';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function MyHarvestsScreen({ navigation }: RootScreenProps<'MyHarvests'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { state, harvests } = useHarvests();
  if (!user) {
    return (
      <Screen title={t('tagging.harvests.title')}>
        <SignInPrompt
          icon="turkey"
          title={t('tagging.harvests.guestTitle')}
          message={t('tagging.harvests.guestMessage')}
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('tagging.harvests.title')}
      state={state}
      items={harvests}
      getKey={harvest => harvest.id}
      renderItem={harvest => <HarvestCard harvest={harvest} />}
      emptyState={
        <EmptyState
          icon="turkey"
          title={t('tagging.harvests.emptyTitle')}
          message={t('tagging.harvests.emptyMessage')}
        />
      }
      footer={
        <Button
          label={t('tagging.title')}
          icon="tag-plus"
          onPress={() => navigation.navigate('TagTurkey')}
        />
      }
    >
      <QueuedItemsNotice />
      <SeasonSummary harvests={harvests} />
    </ListScreen>
  );
}
