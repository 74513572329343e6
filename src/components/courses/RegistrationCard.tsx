import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCourseStart } from '../../../domain/courses/formatCourseStart';
import { isUpcoming, type Registration } from '../../../domain/courses/registration';
import { region } from '../../../region/region';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors } from '../../theme';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { RecordCard } from '../common/RecordCard';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { courseTypeStyles } from './courseTypeStyles';
import { describeRegistrationStatus } from './describeRegistrationStatus';

interface RegistrationCardProps {
  registration: Registration;
  onCancel(): void;
}

export function RegistrationCard({ registration, onCancel }: RegistrationCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const { course, participantName, waitlistPosition: position } = registration;
  const isActive = isUpcoming(registration, now);
  const labelValues = { title: course.title, name: participantName };
  return (
    <RecordCard
      icon={courseTypeStyles[course.type].icon}
      title={course.title}
      subtitle={formatCourseStart(course, region.timeZone)}
      facts={[course.venueTown]}
      status={describeRegistrationStatus(registration, now)}
      number={isActive && position ? t('courses.registrations.position', { position }) : null}
    >
      <Row gap={6} style={styles.participant}>
        <Icon name="account-outline" />
        <Column fills>
          <Text variant="cardTitle">{participantName}</Text>
        </Column>
      </Row>
      <Row wraps>
        <Button
          label={t('courses.registrations.details')}
          aria-label={t('courses.registrations.detailsLabel', labelValues)}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
          style={styles.action}
        />
        {isActive && (
          <Button
            label={t('common.cancel')}
            aria-label={t('courses.registrations.cancelLabel', labelValues)}
            variant="secondary"
            size="small"
            disabled={!isOnline}
            onPress={onCancel}
            style={styles.action}
          />
        )}
      </Row>
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  participant: { paddingTop: 8, borderTopWidth: 1, borderTopColor: colors.divider },
  action: { flexGrow: 1 },
});
