import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import type { Harvest } from '../../services/field/tagging/harvest';
import { ResultHero } from '../common/ResultHero';
import { harvestAppearance } from './harvestAppearance';

export function HarvestHero({ harvest }: { harvest: Harvest }) {
  const { t } = useTranslation();
  const { token } = useSession();
  const { status, confirmation, reason } = harvest;
  const waitingMessage = t(token ? 'tagging.detail.queuedMessage' : 'tagging.detail.pausedMessage');
  const messages = {
    queued: waitingMessage,
    submitted: waitingMessage,
    confirmed: t('tagging.detail.confirmedMessage'),
    rejected: reason ?? undefined,
  };
  return (
    <ResultHero
      {...harvestAppearance[status]}
      title={t(`tagging.detail.${status}Title`)}
      message={messages[status]}
      figure={
        confirmation
          ? { label: t('tagging.detail.confirmationNumber'), value: confirmation }
          : undefined
      }
    />
  );
}
