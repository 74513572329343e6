import { useTranslation } from 'react-i18next';
import { describeViolation } from '../../../domain/rules/describeViolation';
import type { Violation } from '../../../domain/rules/violation';
import { Text } from '../common/Text';

interface SubmitNoteProps {
  violations: Violation[];
  /** By field name, in the form's order. */
  fieldLabels: Record<string, string>;
}

/** Stays in view above the submit button: the fields at fault, or else the privacy statement. */
export function SubmitNote({ violations, fieldLabels }: SubmitNoteProps) {
  const { t } = useTranslation();
  const [firstViolation] = violations;
  if (!firstViolation) {
    return (
      <Text variant="caption" isCentered maxFontSizeMultiplier={1.3}>
        {t('outbox.position.privacy')}
      </Text>
    );
  }

  const labels = Object.entries(fieldLabels)
    .filter(([name]) => violations.some(({ field }) => field === name))
    .map(([, label]) => label)
    .join(', ');
  return (
    <Text variant="label" color="negative" isCentered maxFontSizeMultiplier={1.3}>
      {labels ? t('outbox.form.checkFields', { labels }) : describeViolation(firstViolation)}
    </Text>
  );
}
