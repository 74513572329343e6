import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Action } from '../../components/common/Action';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { PositionMap } from '../../components/fieldRecords/PositionMap';
import { DeleteItemButton } from '../../components/outbox/DeleteItemButton';
import { useSendAction } from '../../components/outbox/useSendAction';
import { HarvestHero } from '../../components/tagging/HarvestHero';
import { listTagFacts } from '../../components/tagging/listTagFacts';
import { NearestStation } from '../../components/tagging/NearestStation';
import { TagFacts } from '../../components/tagging/TagFacts';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useHarvests } from '../../hooks/useHarvests';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';
import type { Harvest } from '../../services/field/tagging/harvest';

export function TagDetailScreen({ navigation, route }: RootScreenProps<'TagDetail'>) {
  const { t } = useTranslation();
  const { field, store } = useServices();
  const { shareText } = useExternalActions();
  const sendAction = useSendAction();
  const { tagId } = route.params;
  const harvest = useHarvests().harvests.find(({ id }) => id === tagId);
  const license = useResource(store.licenses).data?.find(({ id }) => id === harvest?.licenseId);
  if (!harvest) {
    return (
      <Screen title={t('tagging.detail.title')}>
        <EmptyState icon="tag-off-outline" title={t('tagging.detail.missing')} />
      </Screen>
    );
  }

  function shareTag(tag: Harvest): void {
    const title = t('tagging.detail.shareTitle', { confirmation: tag.confirmation ?? '' });
    const lines = listTagFacts(tag, license).map(fact => t('common.labelledValue', fact));
    shareText({ title, message: [title, ...lines].join('\n') });
  }

  const { status, reason } = harvest;
  const isWaiting = status === 'queued' || status === 'submitted';
  const mainActions: Record<Harvest['status'], Action> = {
    queued: sendAction,
    submitted: { ...sendAction, isBusy: true },
    confirmed: {
      label: t('tagging.harvests.title'),
      onPress: () => navigation.popTo('MyHarvests'),
    },
    rejected: {
      label: t('outbox.correct'),
      onPress: () => navigation.replace('TagTurkey', { correctedId: tagId }),
    },
  };
  const shareButton = (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() => shareTag(harvest)}
    />
  );
  return (
    <Screen
      title={t('tagging.detail.title')}
      headerAction={status === 'confirmed' ? shareButton : undefined}
      footer={<Button {...mainActions[status]} size="large" />}
    >
      <View aria-live="polite">
        <HarvestHero harvest={harvest} />
      </View>
      {isWaiting && reason ? (
        <Notice tone="caution" title={t('outbox.lastAttempt')} message={reason} />
      ) : null}
      <Section title={t(isWaiting ? 'tagging.detail.fieldReceipt' : 'tagging.detail.record')}>
        <TagFacts tag={harvest} license={license} />
      </Section>
      {status === 'confirmed' ? (
        <PositionMap position={harvest} />
      ) : (
        <NearestStation origin={harvest} />
      )}
      {status === 'rejected' && (
        <DeleteItemButton
          feature="tagging"
          deleteItem={() => field.tagging.deleteRejectedTag(tagId)}
        />
      )}
    </Screen>
  );
}
