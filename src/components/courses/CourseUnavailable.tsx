import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function CourseUnavailable() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('courses.detail.title')}>
      <EmptyState
        icon="calendar-remove-outline"
        title={t('courses.detail.missingTitle')}
        message={t('courses.detail.missingMessage')}
        action={{
          label: t('courses.browse'),
          onPress: () => navigation.navigate('Courses', undefined, { pop: true }),
        }}
      />
    </Screen>
  );
}
