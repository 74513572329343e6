import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CourseMatch } from '../../../domain/courses/filterCourses';
import { describeDistance, joinFacts } from '../../i18n/describePlace';
import { AttributeTag } from '../common/AttributeTag';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { CourseHeading } from './CourseHeading';
import { courseTypeStyles } from './courseTypeStyles';
import { describeSeats } from './describeSeats';

export function CourseCard({ course, distanceKm }: CourseMatch) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typeStyle = courseTypeStyles[course.type];
  return (
    <Card
      edge={typeStyle.tone}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
    >
      <CourseHeading course={course} />
      <Row gap={4}>
        <Icon name="map-marker-outline" size={16} />
        <Column fills>
          <Text variant="label">
            {joinFacts([course.venueTown, distanceKm !== null && describeDistance(distanceKm)])}
          </Text>
        </Column>
      </Row>
      <Row isSpread wraps>
        <AttributeTag {...typeStyle} label={t(`courses.types.${course.type}`)} />
        <Badge {...describeSeats(course)} />
      </Row>
    </Card>
  );
}
