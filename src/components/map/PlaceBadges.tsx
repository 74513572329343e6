import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/dates/calendarDate';
import type { Freshness, PlaceMatch } from '../../../domain/places/placeQuery';
import { describeTimeSince } from '../../i18n/describePlace';
import { AttributeTag } from '../common/AttributeTag';
import { Badge, type BadgeProps } from '../common/Badge';
import { Row } from '../common/Row';
import { placeAppearance } from '../mapCanvas/placeAppearance';

interface PlaceBadgesProps extends Pick<BadgeProps, 'maxFontSizeMultiplier'> {
  match: PlaceMatch;
  today: CalendarDate;
}

const freshnessStyles: Record<Freshness, Omit<BadgeProps, 'label'>> = {
  week: { icon: 'star-four-points', tone: 'caution' },
  month: { icon: 'clock-outline', tone: 'caution' },
  older: { icon: 'history' },
};

/** How long ago the water was stocked, and whether it has a special law. */
export function PlaceBadges({ match, today, maxFontSizeMultiplier }: PlaceBadgesProps) {
  const { t } = useTranslation();
  const { stocking, freshness, hasSpecialLaw } = match;
  if (!stocking && !hasSpecialLaw) return null;
  return (
    <Row gap={6} wraps>
      {stocking && freshness && (
        <Badge
          {...freshnessStyles[freshness]}
          label={describeTimeSince(stocking.date, today)}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        />
      )}
      {hasSpecialLaw && (
        <AttributeTag
          tone="negative"
          icon={placeAppearance.special_law_water.icon}
          label={t('map.specialLaw')}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        />
      )}
    </Row>
  );
}
