import { useTranslation } from 'react-i18next';
import { formatTime } from '../../../domain/format/formatDate';
import type { Position } from '../../../domain/geo/position';
import { getDaylight } from '../../../domain/placeDetail/getDaylight';
import { region } from '../../../region/region';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { SunArc } from './SunArc';

/** Keeps both times on one line on a narrow phone. */
const MAX_FONT_SCALE = 1.5;

function SunTime({ label, instant }: { label: string; instant: Date }) {
  return (
    <Column gap={0} accessible>
      <Text variant="caption" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="heading" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatTime(instant, region.timeZone)}
      </Text>
    </Column>
  );
}

export function DaylightSection({ position }: { position: Position }) {
  const { t } = useTranslation();
  const daylight = getDaylight(position, useCurrentTime(), region.timeZone);
  if (!daylight) return null;
  const { sunrise, sunset, durationMinutes, progress } = daylight;
  return (
    <Section title={t('placeDetail.daylight.title')}>
      <Card>
        <Row>
          <SunTime label={t('placeDetail.daylight.sunrise')} instant={sunrise} />
          <Column fills>
            <SunArc progress={progress} />
          </Column>
          <SunTime label={t('placeDetail.daylight.sunset')} instant={sunset} />
        </Row>
        <Text variant="caption" isCentered>
          {t('placeDetail.daylight.duration', {
            hours: Math.floor(durationMinutes / 60),
            minutes: durationMinutes % 60,
            region: region.name,
          })}
        </Text>
      </Card>
    </Section>
  );
}
