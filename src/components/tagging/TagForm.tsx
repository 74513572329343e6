import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseWeight } from '../../../domain/tags/parseWeight';
import { findDefaultPermit } from '../../../domain/tags/turkeyPermits';
import { weightRangeLb, type SexAge, type TagSubmission } from '../../../domain/tags/turkeyTag';
import { useServices } from '../../hooks/useServices';
import { useTurkeyPermits } from '../../hooks/useTurkeyPermits';
import type { TagDraft } from '../../services/field/tagging/tagDraft';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { DateTimeField } from '../fieldRecords/DateTimeField';
import { DraftNotice } from '../fieldRecords/DraftNotice';
import { findFieldError } from '../fieldRecords/findFieldError';
import { PositionField } from '../fieldRecords/PositionField';
import { StepperField } from '../fieldRecords/StepperField';
import type { DraftEditor } from '../fieldRecords/useDraft';
import { SubmitNote } from '../fieldRecords/SubmitNote';
import { BirdField } from './BirdField';
import { PermitField } from './PermitField';
import { TagReviewSheet } from './TagReviewSheet';

/** Where the weight stepper starts. */
const typicalWeightsLb: Record<SexAge, number> = { adult_male: 20, juvenile_male: 14, female: 10 };

interface TagFormProps {
  editor: DraftEditor<TagDraft>;
  onSubmitted(tagId: string): void;
}

export function TagForm({ editor, onSubmitted }: TagFormProps) {
  const { t } = useTranslation();
  const { tagging } = useServices().field;
  const { draft, editDraft } = editor;
  const { permits } = useTurkeyPermits(draft.id);
  const [showsErrors, setShowsErrors] = useState(false);
  const [reviewedTag, setReviewedTag] = useState<TagSubmission | null>(null);

  const permit =
    permits.find(({ license }) => license.id === draft.licenseId) ?? findDefaultPermit(permits);
  const validateForm = () =>
    tagging.validateDraft({ ...draft, licenseId: permit?.license.id ?? null });
  const violations = showsErrors ? validateForm().violations : [];

  function openReview(): void {
    const { body } = validateForm();
    setShowsErrors(body === null);
    setReviewedTag(body);
  }

  async function submitTag(tag: TagSubmission): Promise<void> {
    await tagging.submitDraft(draft, tag);
    setReviewedTag(null);
    onSubmitted(tag.id);
  }

  const footer = (
    <>
      <SubmitNote
        violations={violations}
        fieldLabels={t('tagging.fields', { returnObjects: true })}
      />
      <Button label={t('tagging.review.open')} size="large" onPress={openReview} />
    </>
  );
  return (
    <Screen
      title={t(draft.correctedId ? 'tagging.correctionTitle' : 'tagging.title')}
      footer={footer}
    >
      <DraftNotice editor={editor} />
      <PermitField
        permits={permits}
        value={permit}
        error={findFieldError(violations, 'licenseId')}
        onChange={licenseId => editDraft({ licenseId })}
      />
      <BirdField
        value={draft.sexAge}
        error={findFieldError(violations, 'sexAge')}
        onChange={sexAge => editDraft({ sexAge })}
      />
      <DateTimeField
        value={draft.occurredAt}
        error={findFieldError(violations, 'takenAt')}
        onChange={occurredAt => editDraft({ occurredAt })}
      />
      <PositionField editor={editor} error={findFieldError(violations, 'position')} />
      <StepperField
        label={t('tagging.weightLabel')}
        isOptional
        inputMode="decimal"
        value={draft.weightText}
        parsedValue={parseWeight(draft.weightText)}
        range={weightRangeLb}
        step={0.5}
        initialValue={typicalWeightsLb[draft.sexAge ?? 'adult_male']}
        error={findFieldError(violations, 'weightLb')}
        onChangeText={weightText => editDraft({ weightText })}
      />
      {reviewedTag && (
        <TagReviewSheet
          tag={reviewedTag}
          license={permit?.license}
          onSubmit={submitTag}
          onClose={() => setReviewedTag(null)}
        />
      )}
    </Screen>
  );
}
