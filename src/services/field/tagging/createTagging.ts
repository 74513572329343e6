import type { License } from '../../../../domain/licenses/license';
import { checkTag } from '../../../../domain/tags/checkTag';
import { parseWeight } from '../../../../domain/tags/parseWeight';
import { countUsedTags } from '../../../../domain/tags/turkeyPermits';
import {
  tagSubmissionSchema,
  type ConfirmedTag,
  type TagSubmission,
} from '../../../../domain/tags/turkeyTag';
import { jurisdiction } from '../../../../region/jurisdiction';
import type { CoreServices } from '../../createCoreServices';
import type { Resource } from '../../createResource';
import { createDraftStore } from '../drafts/createDraftStore';
import { validateDraft } from '../drafts/validateDraft';
import type { Outbox } from '../outbox/createOutbox';
import { initialDeliveryState, type OutboxItem } from '../outbox/outboxItem';
import { listHarvests } from './harvest';
import { buildTagCorrection, buildTagDraft, tagDraftSchema, type TagDraft } from './tagDraft';

interface TaggingOptions {
  outbox: Outbox;
  tags: Resource<ConfirmedTag[]>;
  licenses: Resource<License[]>;
  submitItem(item: OutboxItem, replacedId: string | null): Promise<void>;
}

/** The tagging form's draft, from opening to the outbox. */
export function createTagging(
  { device, persistence }: CoreServices,
  { outbox, tags, licenses, submitItem }: TaggingOptions,
) {
  const drafts = createDraftStore(persistence, 'tagDrafts', tagDraftSchema);
  const getHarvests = () => listHarvests(tags.getData() ?? [], outbox.getItems());

  function checkBody(body: TagSubmission) {
    const otherHarvests = getHarvests().filter(({ id }) => id !== body.id);
    return checkTag(body, {
      permit: licenses.getData()?.find(({ id }) => id === body.licenseId),
      usedTagCount: countUsedTags(body.licenseId, otherHarvests),
      jurisdiction,
      now: device.getCurrentTime(),
    });
  }

  return {
    drafts,
    discardDraft: drafts.removeDraft,

    /** Resumes the saved draft or starts one. `correctedId` names a rejected tag to correct. */
    openDraft(correctedId: string | null = null): TagDraft {
      drafts.removeSubmittedDrafts(getHarvests());
      const savedDraft = drafts.getDrafts().find(draft => draft.correctedId === correctedId);
      if (savedDraft) return savedDraft;

      const item = correctedId ? outbox.findItem(correctedId) : undefined;
      const draft =
        item?.kind === 'tag' ? buildTagCorrection(item) : buildTagDraft(device.getCurrentTime());
      void drafts.addDraft(draft);
      return draft;
    },

    validateDraft: ({ id, licenseId, occurredAt, position, sexAge, weightText }: TagDraft) =>
      validateDraft(
        {
          ...position,
          id,
          licenseId,
          takenAt: occurredAt,
          sexAge,
          weightLb: parseWeight(weightText),
        },
        { schema: tagSubmissionSchema, missingPositionCode: 'tag_position_required', checkBody },
      ),

    /** Resolves once the tag is on disk. Submitting a draft again queues nothing new. */
    async submitDraft(draft: TagDraft, body: TagSubmission): Promise<void> {
      await submitItem({ kind: 'tag', body, ...initialDeliveryState }, draft.correctedId);
      await drafts.removeDraft(draft.id);
    },

    async deleteRejectedTag(id: string): Promise<void> {
      const correction = drafts.getDrafts().find(draft => draft.correctedId === id);
      if (correction) await drafts.removeDraft(correction.id);
      await outbox.removeItem(id);
    },
  };
}
