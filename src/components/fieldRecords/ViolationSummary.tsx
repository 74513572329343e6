import { useTranslation } from 'react-i18next';
import { describeViolation } from '../../../domain/rules/describeViolation';
import type { Violation } from '../../../domain/rules/violation';
import { Text } from '../common/Text';

interface ViolationSummaryProps {
  violations: Violation[];
  /** By field name, in the form's order. */
  fieldLabels: Record<string, string>;
}

/** Names the fields at fault beside the submit button, since they may be scrolled out of view. */
export function ViolationSummary({ violations, fieldLabels }: ViolationSummaryProps) {
  const { t } = useTranslation();
  const [firstViolation] = violations;
  if (!firstViolation) return null;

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
