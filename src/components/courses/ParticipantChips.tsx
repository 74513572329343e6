import { useTranslation } from 'react-i18next';
import type { ParticipantSuggestion } from '../../../domain/courses/suggestParticipants';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';

interface ParticipantChipsProps {
  suggestions: ParticipantSuggestion[];
  /** The name in the form, which decides the selected chip. */
  currentName: string;
  /** Receives null for "Someone else". */
  onSelect(suggestion: ParticipantSuggestion | null): void;
}

export function ParticipantChips({ suggestions, currentName, onSelect }: ParticipantChipsProps) {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;
  const options = suggestions.map(suggestion => ({
    value: suggestion,
    label: suggestion.isAccountHolder
      ? t('courses.form.accountHolder')
      : suggestion.participantName,
  }));
  const selected =
    suggestions.find(({ participantName }) => participantName === currentName) ?? null;
  return (
    <Field label={t('courses.form.participant')}>
      <ChipGroup
        label={t('courses.form.participant')}
        options={[...options, { value: null, label: t('courses.form.someoneElse') }]}
        value={selected}
        onChange={suggestion => {
          if (suggestion !== selected) onSelect(suggestion);
        }}
      />
    </Field>
  );
}
