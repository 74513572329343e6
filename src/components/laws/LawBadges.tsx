import { useTranslation } from 'react-i18next';
import { getYear } from '../../../domain/dates/calendarDate';
import { isSpecialLaw, type LawActivity, type LawSection } from '../../../domain/laws/lawSection';
import { useToday } from '../../hooks/useToday';
import { joinFacts } from '../../i18n/describePlace';
import { AttributeTag } from '../common/AttributeTag';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { placeAppearance } from '../mapCanvas/placeAppearance';

const lawActivityIcons: Record<LawActivity, IconName> = {
  fish: 'fish',
  hunt: 'bow-arrow',
  trap: 'paw',
  boat: 'sail-boat',
  ride: 'snowmobile',
};

/** A section's scope, activity and season. A season other than this year's stands out. */
export function LawBadges({ section }: { section: LawSection }) {
  const { t } = useTranslation();
  const { activity, seasonYear } = section;
  const isCurrentSeason = seasonYear === getYear(useToday());
  const activityLabel = joinFacts([
    t(`laws.activities.${activity}`),
    isCurrentSeason && String(seasonYear),
  ]);
  return (
    <Row gap={6} wraps>
      {isSpecialLaw(section) ? (
        <AttributeTag
          tone="negative"
          icon={placeAppearance.special_law_water.icon}
          label={t('laws.specialLaw')}
        />
      ) : (
        <AttributeTag label={t('laws.statewide')} />
      )}
      <Badge icon={lawActivityIcons[activity]} label={activityLabel} />
      {!isCurrentSeason && (
        <Badge
          tone="caution"
          icon="calendar-alert"
          label={t('laws.season', { year: seasonYear })}
        />
      )}
    </Row>
  );
}
