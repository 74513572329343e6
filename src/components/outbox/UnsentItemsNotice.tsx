import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { describeOutboxItem } from '../../services/field/outbox/describeOutboxItem';
import type { OutboxItem } from '../../services/field/outbox/outboxItem';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { QueuedItemsNotice } from './QueuedItemsNotice';

const reviewLinks = {
  tag: { labelKey: 'outbox.attention.reviewTags', screen: 'MyHarvests' },
  observation: { labelKey: 'outbox.attention.reviewObservations', screen: 'MyObservations' },
} as const;

/** Rejected and failed items, which the outbox will not send by itself. */
function AttentionNotice({ kind }: Pick<OutboxItem, 'kind'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = usePersistedValue(useServices().field.outbox.store).filter(
    item => item.kind === kind && item.status !== 'queued',
  );
  if (items.length === 0) return null;

  const { labelKey, screen } = reviewLinks[kind];
  const onlyReason = items.length === 1 ? items[0]?.reason : null;
  return (
    <Notice
      tone="negative"
      title={t(`outbox.attention.${kind}`, { count: items.length })}
      message={onlyReason ?? t('outbox.attention.message')}
      action={{ label: t(labelKey), onPress: () => navigation.navigate(screen) }}
    />
  );
}

/** Lets a hunter show a warden the receipt of a queued tag with one tap. */
function FieldReceiptLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queuedTags = usePersistedValue(useServices().field.outbox.store).filter(
    item => item.kind === 'tag' && item.status === 'queued',
  );
  if (queuedTags.length === 0) return null;
  return (
    <RowGroup>
      {queuedTags.map(item => (
        <ListRow
          key={item.body.id}
          icon="receipt-text-outline"
          iconColor="caution"
          label={t('outbox.showReceipt')}
          description={describeOutboxItem(item)}
          onPress={() => navigation.navigate('TagDetail', { tagId: item.body.id })}
        />
      ))}
    </RowGroup>
  );
}

export function UnsentItemsNotice() {
  return (
    <>
      <AttentionNotice kind="tag" />
      <QueuedItemsNotice />
      <FieldReceiptLinks />
      <AttentionNotice kind="observation" />
    </>
  );
}
