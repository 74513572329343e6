import { scienceRoutes } from '../../../domain/science/routes';
import { tagRoutes } from '../../../domain/tags/routes';
import { combineSubscriptions } from '../combineSubscriptions';
import type { CoreServices } from '../createCoreServices';
import { createResource } from '../createResource';
import type { StoreServices } from '../store/createStoreServices';
import { buildDeliveryNotifications } from './outbox/buildDeliveryNotifications';
import { createItemDelivery } from './outbox/createItemDelivery';
import { createOutbox } from './outbox/createOutbox';
import { createOutboxSender } from './outbox/createOutboxSender';
import { describeOutboxItem } from './outbox/describeOutboxItem';
import type { OutboxItem } from './outbox/outboxItem';
import { createObserving } from './science/createObserving';
import { createProjectServices } from './science/createProjectServices';
import { createThumbnailCache } from './science/createThumbnailCache';
import { createTagging } from './tagging/createTagging';

export type FieldServices = ReturnType<typeof createFieldServices>;

/** Turkey tags and observations, and the outbox that sends both. */
export function createFieldServices(
  core: CoreServices,
  { licenses }: Pick<StoreServices, 'licenses'>,
) {
  const { notifications } = core.device;
  const tags = createResource(core, { name: 'tags', route: tagRoutes.listTags });
  const observations = createResource(core, {
    name: 'observations',
    medium: 'files',
    route: scienceRoutes.listObservations,
  });
  const { prefetchJoinedProjects, ...projectServices } = createProjectServices(core);
  const thumbnails = createThumbnailCache(core);
  const outbox = createOutbox(core.persistence);
  const sender = createOutboxSender(core, {
    outbox,
    deliverItem: createItemDelivery(core, { outbox, tags, observations, thumbnails }),
    onDelayedDelivery: notifyOfDelivery,
  });
  const tagging = createTagging(core, { outbox, tags, licenses, submitItem });
  const { eraseUserPhotos, ...observing } = createObserving(core, {
    outbox,
    projects: projectServices.projects,
    observations,
    thumbnails,
    submitItem,
  });

  /** Reads the active user's caches, so nothing of a user who has signed out is shown. */
  function notifyOfDelivery(items: OutboxItem[]): void {
    const isDelivered = ({ id }: { id: string }) => items.some(item => item.body.id === id);
    const deliveredTags = tags.getData()?.filter(isDelivered) ?? [];
    const deliveredObservations = observations.getData()?.filter(isDelivered) ?? [];
    for (const notification of buildDeliveryNotifications(deliveredTags, deliveredObservations)) {
      // The screens show the result whether or not the system shows the notification.
      notifications.show(notification).catch(() => {});
    }
  }

  /** Asks for notifications only when the item has to wait, which is when one is useful. */
  async function sendNewItem(id: string): Promise<void> {
    await sender.sendDueItems(id);
    if (outbox.findItem(id)?.status !== 'queued') return;
    await notifications.requestPermission().catch(() => {});
  }

  async function submitItem(item: OutboxItem, replacedId: string | null): Promise<void> {
    await outbox.addItem(item, replacedId);
    void sendNewItem(item.body.id);
  }

  /** A failed observation is on the server if only its replies were lost. A replay completes it. */
  function replayFailedItems(sentIds: string[]): void {
    for (const { status, body } of outbox.getItems()) {
      // If the disk is full, the next sync repeats this.
      if (status === 'failed' && sentIds.includes(body.id))
        sender.retryItem(body.id).catch(() => {});
    }
  }

  async function syncObservations(): Promise<void> {
    await observations.prefetch();
    const sentObservations = observations.getData() ?? [];
    replayFailedItems(sentObservations.map(({ id }) => id));
    await thumbnails.prefetchThumbnails(sentObservations.flatMap(({ photoIds }) => photoIds));
  }

  return {
    ...projectServices,
    tags,
    observations,
    thumbnails,
    outbox,
    sender,
    tagging,
    observing,
    eraseUserPhotos,

    /** Queued, failed and rejected items of the active user. */
    countUnsentItems: (): number => outbox.getItems().length,

    listUnsentItems: () =>
      outbox.getItems().map(item => ({ id: item.body.id, description: describeOutboxItem(item) })),

    start: () =>
      combineSubscriptions([
        sender.start(),
        core.subscribeToSync(tags.prefetch),
        core.subscribeToSync(syncObservations),
        core.subscribeToSync(prefetchJoinedProjects),
      ]),
  };
}
