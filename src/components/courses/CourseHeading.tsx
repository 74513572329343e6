import { StyleSheet, View } from 'react-native';
import type { Course } from '../../../domain/courses/course';
import { formatCourseStart } from '../../../domain/courses/formatCourseStart';
import { toCalendarDate } from '../../../domain/dates/timestamp';
import { formatDate } from '../../../domain/format/formatDate';
import { region } from '../../../region/region';
import { colors, radii } from '../../theme';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

/** A calendar tile beside the course's title and start time. */
export function CourseHeading({ course, isLarge }: { course: Course; isLarge?: boolean }) {
  const date = toCalendarDate(course.start, region.timeZone);
  return (
    <Row gap={12}>
      <View aria-hidden style={styles.tile}>
        <Text
          variant="section"
          color="white"
          isCentered
          maxFontSizeMultiplier={1}
          style={styles.month}
        >
          {formatDate(date, 'month')}
        </Text>
        <Text variant="title" color="page" isCentered maxFontSizeMultiplier={1} style={styles.day}>
          {formatDate(date, 'day')}
        </Text>
      </View>
      <Column fills>
        <Text variant={isLarge ? 'title' : 'cardTitle'} role={isLarge ? 'heading' : undefined}>
          {course.title}
        </Text>
        <Text variant="supporting">{formatCourseStart(course, region.timeZone)}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    width: 50,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.text,
  },
  month: { paddingVertical: 1, backgroundColor: colors.brown },
  day: { paddingVertical: 2 },
});
