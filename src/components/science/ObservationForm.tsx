import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Violation } from '../../../domain/rules/violation';
import {
  countRange,
  MAX_NOTES_LENGTH,
  type ObservationSubmission,
} from '../../../domain/science/observation';
import { parseCount } from '../../../domain/science/parseCount';
import { useProjects } from '../../hooks/useProjects';
import { useServices } from '../../hooks/useServices';
import type { ObservationDraft } from '../../services/field/science/observationDraft';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { TextField } from '../common/TextField';
import { DateTimeField } from '../fieldRecords/DateTimeField';
import { DraftNotice } from '../fieldRecords/DraftNotice';
import { FieldContainer } from '../fieldRecords/FieldContainer';
import { findFieldError } from '../fieldRecords/findFieldError';
import { PositionField } from '../fieldRecords/PositionField';
import { StepperField } from '../fieldRecords/StepperField';
import type { DraftEditor } from '../fieldRecords/useDraft';
import { SubmitNote } from '../fieldRecords/SubmitNote';
import { FormScreen } from '../form/FormScreen';
import { photoMutationKey, PhotoField } from './PhotoField';
import { ProjectField } from './ProjectField';
import { SpeciesField } from './SpeciesField';

interface ObservationFormProps {
  editor: DraftEditor<ObservationDraft>;
  onSubmitted(): void;
}

export function ObservationForm({ editor, onSubmitted }: ObservationFormProps) {
  const { t } = useTranslation();
  const { observing } = useServices().field;
  const { draft, editDraft } = editor;
  const project = useProjects().findProject(draft.projectId);
  const arePhotosChanging = useIsMutating({ mutationKey: photoMutationKey }) > 0;
  const [firstViolation, setFirstViolation] = useState<Violation>();
  const violations = firstViolation ? observing.validateDraft(draft).violations : [];
  const submission = useMutation({
    mutationFn: (body: ObservationSubmission) => observing.submitDraft(draft, body),
    onSuccess: onSubmitted,
  });

  function submitForm(): void {
    const validation = observing.validateDraft(draft);
    setFirstViolation(validation.violations[0]);
    if (validation.body) submission.mutate(validation.body);
  }

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <SubmitNote
        violations={violations}
        fieldLabels={t('science.fields', { returnObjects: true })}
      />
      <Button
        label={t('science.form.submit')}
        disabled={arePhotosChanging}
        isBusy={submission.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <FormScreen
      title={t(draft.correctedId ? 'science.form.correctionTitle' : 'science.form.title')}
      footer={footer}
    >
      <DraftNotice editor={editor} />
      <FieldContainer name="projectId" firstViolation={firstViolation}>
        <ProjectField
          value={draft.projectId}
          isEditable={draft.correctedId !== null || !project?.active}
          error={findFieldError(violations, 'projectId')}
          onChange={projectId => editDraft({ projectId })}
        />
      </FieldContainer>
      <FieldContainer name="taxonId" firstViolation={firstViolation}>
        <SpeciesField
          project={project}
          value={draft.taxon}
          error={findFieldError(violations, 'taxonId')}
          onChange={taxon => editDraft({ taxon })}
        />
      </FieldContainer>
      <FieldContainer name="count" firstViolation={firstViolation} opensKeyboard>
        <StepperField
          label={t('science.fields.count')}
          inputMode="numeric"
          value={draft.countText}
          parsedValue={parseCount(draft.countText)}
          range={countRange}
          step={1}
          initialValue={countRange.min}
          error={findFieldError(violations, 'count')}
          onChangeText={countText => editDraft({ countText })}
        />
      </FieldContainer>
      <PhotoField draft={draft} />
      <FieldContainer name="observedAt" firstViolation={firstViolation}>
        <DateTimeField
          value={draft.occurredAt}
          error={findFieldError(violations, 'observedAt')}
          onChange={occurredAt => editDraft({ occurredAt })}
        />
      </FieldContainer>
      <FieldContainer name="position" firstViolation={firstViolation}>
        <PositionField editor={editor} error={findFieldError(violations, 'position')} />
      </FieldContainer>
      <FieldContainer name="notes" firstViolation={firstViolation} opensKeyboard>
        <TextField
          label={t('science.fields.notes')}
          isOptional
          multiline
          placeholder={t('science.form.notesPlaceholder')}
          // A long paste gets the field's error instead of being cut at the limit without notice.
          maxLength={10 * MAX_NOTES_LENGTH}
          value={draft.notes}
          error={findFieldError(violations, 'notes')}
          onChangeText={notes => editDraft({ notes })}
        />
      </FieldContainer>
    </FormScreen>
  );
}
