import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import type { OutboxItem } from '../../services/field/outbox/outboxItem';
import { Notice } from '../common/Notice';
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

export function UnsentItemsNotice() {
  return (
    <>
      <AttentionNotice kind="tag" />
      <QueuedItemsNotice />
      <AttentionNotice kind="observation" />
    </>
  );
}
