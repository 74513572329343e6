import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getYear } from '../../../domain/dates/calendarDate';
import { toCalendarDate } from '../../../domain/dates/timestamp';
import { sexAgeClasses } from '../../../domain/tags/turkeyTag';
import { region } from '../../../region/region';
import type { Harvest } from '../../services/field/tagging/harvest';
import { hubColors, radii } from '../../theme';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { TurkeyDrawing } from './TurkeyDrawing';

function getHarvestYear({ takenAt }: Harvest): number {
  return getYear(toCalendarDate(takenAt, region.timeZone));
}

/** The birds of the latest year in which the hunter took one. */
export function SeasonSummary({ harvests }: { harvests: Harvest[] }) {
  const { t } = useTranslation();
  const countedHarvests = harvests.filter(({ status }) => status !== 'rejected');
  if (countedHarvests.length === 0) return null;

  const year = Math.max(...countedHarvests.map(getHarvestYear));
  const birds = countedHarvests.filter(harvest => getHarvestYear(harvest) === year);
  return (
    <Column style={styles.summary}>
      <Text variant="section" color="supporting" isCentered>
        {t('tagging.harvests.yearTitle', { year })}
      </Text>
      <Text variant="hero" isCentered>
        {t('tagging.harvests.birdCount', { count: birds.length })}
      </Text>
      <Row wraps style={styles.tallies}>
        {sexAgeClasses.map(sexAge => (
          <Column key={sexAge} style={styles.tally}>
            <TurkeyDrawing sexAge={sexAge} width={52} />
            <Text variant="label" color="text" maxFontSizeMultiplier={1.4}>
              {t('tagging.harvests.tally', {
                name: t(`tagging.birds.${sexAge}.name`),
                count: birds.filter(bird => bird.sexAge === sexAge).length,
              })}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 16, borderRadius: radii.panel, backgroundColor: hubColors.hunt.ground },
  tallies: { justifyContent: 'space-evenly', marginTop: 6 },
  tally: { alignItems: 'center' },
});
