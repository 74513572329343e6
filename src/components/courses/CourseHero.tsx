import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Course } from '../../../domain/courses/course';
import { colors, radii, spacing } from '../../theme';
import { AttributeTag } from '../common/AttributeTag';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { CourseHeading } from './CourseHeading';
import { courseTypeStyles } from './courseTypeStyles';
import { describeSeats } from './describeSeats';

export function CourseHero({ course, showsSeats }: { course: Course; showsSeats: boolean }) {
  const { t } = useTranslation();
  const { seatsTaken, capacity, type } = course;
  const seats = describeSeats(course);
  return (
    <Column gap={14} style={styles.hero}>
      <Row>
        <AttributeTag {...courseTypeStyles[type]} label={t(`courses.types.${type}`)} />
      </Row>
      <CourseHeading course={course} isLarge />
      {showsSeats && (
        <Column gap={8}>
          <Row isSpread wraps>
            <Text variant="cardTitle" color={seats.tone}>
              {seats.label}
            </Text>
            <Text variant="supporting">{t('courses.seatsTaken', { seatsTaken, capacity })}</Text>
          </Row>
          <View style={styles.meter}>
            <View style={{ flex: seatsTaken, backgroundColor: colors[seats.tone] }} />
            <View style={{ flex: capacity - seatsTaken }} />
          </View>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.gutter, borderRadius: radii.panel, backgroundColor: colors.deepGreen },
  meter: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
});
