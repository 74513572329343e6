import type { Violation } from '../../../../domain/rules/violation';
import { checkObservation } from '../../../../domain/science/checkObservation';
import {
  observationSubmissionSchema,
  type ObservationSubmission,
  type SentObservation,
} from '../../../../domain/science/observation';
import { parseCount } from '../../../../domain/science/parseCount';
import type { Project } from '../../../../domain/science/project';
import type { CoreServices } from '../../createCoreServices';
import type { Resource } from '../../createResource';
import { createDraftStore } from '../drafts/createDraftStore';
import { validateDraft } from '../drafts/validateDraft';
import type { Outbox } from '../outbox/createOutbox';
import { getItemPhotos, initialDeliveryState, type OutboxItem } from '../outbox/outboxItem';
import { createObservationPhotos } from './createObservationPhotos';
import type { ThumbnailCache } from './createThumbnailCache';
import {
  buildObservationCorrection,
  buildObservationDraft,
  observationDraftSchema,
  type ObservationDraft,
} from './observationDraft';
import { listObservationRecords } from './observationRecord';

/** Keeps the outbox well under the size of value that Android can read back. */
const MAX_UNSENT_OBSERVATION_COUNT = 300;

interface ObservingOptions {
  outbox: Outbox;
  projects: Resource<Project[]>;
  observations: Resource<SentObservation[]>;
  thumbnails: ThumbnailCache;
  submitItem(item: OutboxItem, replacedId: string | null): Promise<void>;
}

/** The observation form's drafts, one for each project, from opening to the outbox. */
export function createObserving(
  { device, persistence }: CoreServices,
  { outbox, projects, observations, thumbnails, submitItem }: ObservingOptions,
) {
  const drafts = createDraftStore(persistence, 'observationDrafts', observationDraftSchema);
  const { releasePhotos, ...photoActions } = createObservationPhotos(device, {
    drafts,
    outbox,
    thumbnails,
  });

  function checkBody(
    body: ObservationSubmission,
    { correctedId }: ObservationDraft,
  ): Violation | null {
    const unsentCount = outbox.getItems().filter(({ kind }) => kind === 'observation').length;
    if (!correctedId && unsentCount >= MAX_UNSENT_OBSERVATION_COUNT) {
      return {
        code: 'observation_outbox_full',
        values: { maxCount: MAX_UNSENT_OBSERVATION_COUNT },
      };
    }
    const project = projects.getData()?.find(({ id }) => id === body.projectId);
    return checkObservation(body, project, device.getCurrentTime());
  }

  async function discardDraft(id: string): Promise<void> {
    await releasePhotos(id, drafts.findDraft(id)?.photos ?? []);
    await drafts.removeDraft(id);
  }

  async function releaseItemPhotos(item: OutboxItem | undefined): Promise<void> {
    if (item) await releasePhotos(item.body.id, getItemPhotos(item));
  }

  return {
    ...photoActions,
    drafts,
    discardDraft,

    /** Resumes the saved draft or starts one. `correctedId` names a rejected item to correct. */
    openDraft(projectId: string, correctedId: string | null = null): ObservationDraft {
      const records = listObservationRecords(observations.getData() ?? [], outbox.getItems());
      drafts.removeSubmittedDrafts(records);
      const savedDraft = drafts
        .getDrafts()
        .filter(draft => draft.correctedId === correctedId)
        .find(draft => correctedId !== null || draft.projectId === projectId);
      if (savedDraft) return savedDraft;

      const item = correctedId ? outbox.findItem(correctedId) : undefined;
      const draft =
        item?.kind === 'observation'
          ? buildObservationCorrection(item)
          : buildObservationDraft(projectId, device.getCurrentTime());
      void drafts.addDraft(draft);
      return draft;
    },

    validateDraft: (draft: ObservationDraft) =>
      validateDraft(
        {
          ...draft.position,
          id: draft.id,
          projectId: draft.projectId,
          taxonId: draft.taxon?.id,
          count: parseCount(draft.countText),
          observedAt: draft.occurredAt,
          notes: draft.notes,
          photoIds: draft.photos.map(({ id }) => id),
        },
        {
          schema: observationSubmissionSchema,
          missingPositionCode: 'observation_position_required',
          checkBody: body => checkBody(body, draft),
        },
      ),

    /** Resolves once the observation is on disk. Submitting a draft again queues nothing new. */
    async submitDraft(draft: ObservationDraft, body: ObservationSubmission): Promise<void> {
      const { taxon, photos, correctedId } = draft;
      if (!taxon) throw new Error(`Draft ${draft.id} has no taxon; call validateDraft first`);
      const correctedItem = correctedId ? outbox.findItem(correctedId) : undefined;
      await releaseItemPhotos(correctedItem);
      await submitItem(
        { kind: 'observation', body, taxon, photos, uploadedPhotoIds: [], ...initialDeliveryState },
        correctedId,
      );
      await drafts.removeDraft(draft.id);
    },

    /** For a rejected or failed observation. */
    async deleteUnsentObservation(id: string): Promise<void> {
      const correction = drafts.getDrafts().find(draft => draft.correctedId === id);
      if (correction) await discardDraft(correction.id);
      await releaseItemPhotos(outbox.findItem(id));
      await outbox.removeItem(id);
    },
  };
}
