import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Violation } from '../../../domain/rules/violation';
import { parseWeight } from '../../../domain/tags/parseWeight';
import { findDefaultPermit } from '../../../domain/tags/turkeyPermits';
import { weightRangeLb, type SexAge, type TagSubmission } from '../../../domain/tags/turkeyTag';
import { useServices } from '../../hooks/useServices';
import { useTurkeyPermits } from '../../hooks/useTurkeyPermits';
import type { TagDraft } from '../../services/field/tagging/tagDraft';
import { Button } from '../common/Button';
import { DateTimeField } from '../fieldRecords/DateTimeField';
import { DraftNotice } from '../fieldRecords/DraftNotice';
import { FieldContainer } from '../fieldRecords/FieldContainer';
import { findFieldError } from '../fieldRecords/findFieldError';
import { PositionField } from '../fieldRecords/PositionField';
import { StepperField } from '../fieldRecords/StepperField';
import type { DraftEditor } from '../fieldRecords/useDraft';
import { SubmitNote } from '../fieldRecords/SubmitNote';
import { FormScreen } from '../form/FormScreen';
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
  const [firstViolation, setFirstViolation] = useState<Violation>();
  const [reviewedTag, setReviewedTag] = useState<TagSubmission | null>(null);

  const permit =
    permits.find(({ license }) => license.id === draft.licenseId) ?? findDefaultPermit(permits);
  const validateForm = () =>
    tagging.validateDraft({ ...draft, licenseId: permit?.license.id ?? null });
  const violations = firstViolation ? validateForm().violations : [];

  function openReview(): void {
    const validation = validateForm();
    setFirstViolation(validation.violations[0]);
    setReviewedTag(validation.body);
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
    <FormScreen
      title={t(draft.correctedId ? 'tagging.correctionTitle' : 'tagging.title')}
      footer={footer}
    >
      <DraftNotice editor={editor} />
      <FieldContainer name="licenseId" firstViolation={firstViolation}>
        <PermitField
          permits={permits}
          value={permit}
          error={findFieldError(violations, 'licenseId')}
          onChange={licenseId => editDraft({ licenseId })}
        />
      </FieldContainer>
      <FieldContainer name="sexAge" firstViolation={firstViolation}>
        <BirdField
          value={draft.sexAge}
          error={findFieldError(violations, 'sexAge')}
          onChange={sexAge => editDraft({ sexAge })}
        />
      </FieldContainer>
      <FieldContainer name="takenAt" firstViolation={firstViolation}>
        <DateTimeField
          value={draft.occurredAt}
          error={findFieldError(violations, 'takenAt')}
          onChange={occurredAt => editDraft({ occurredAt })}
        />
      </FieldContainer>
      <FieldContainer name="position" firstViolation={firstViolation}>
        <PositionField editor={editor} error={findFieldError(violations, 'position')} />
      </FieldContainer>
      <FieldContainer name="weightLb" firstViolation={firstViolation} opensKeyboard>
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
      </FieldContainer>
      {reviewedTag && (
        <TagReviewSheet
          tag={reviewedTag}
          license={permit?.license}
          onSubmit={submitTag}
          onClose={() => setReviewedTag(null)}
        />
      )}
    </FormScreen>
  );
}
