import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

/** Warns that this participant, or the next, will be waitlisted. */
export function WaitlistNotice({ seatsLeft }: { seatsLeft: number }) {
  const { t } = useTranslation();
  if (seatsLeft > 1) return null;
  const situation = seatsLeft === 0 ? 'full' : 'lastSeat';
  return (
    <Notice
      tone={seatsLeft === 0 ? 'caution' : 'water'}
      title={t(`courses.form.${situation}Title`)}
      message={t(`courses.form.${situation}Message`)}
    />
  );
}
