import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterCourses, type CourseFilter } from '../../../domain/courses/filterCourses';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListScreen } from '../../components/common/ListScreen';
import { CourseCard } from '../../components/courses/CourseCard';
import { CourseFilters } from '../../components/courses/CourseFilters';
import { OriginChip } from '../../components/map/OriginChip';
import { OriginPrompt } from '../../components/map/OriginPrompt';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOrigin } from '../../hooks/useOrigin';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function CoursesScreen({ navigation, route }: RootScreenProps<'Courses'>) {
  const { t } = useTranslation();
  const schedule = useResource(useServices().courses.schedule);
  const now = useCurrentTime();
  const { origin } = useOrigin();
  const [filter, setFilter] = useState<CourseFilter>({
    type: route.params?.type ?? null,
    withinDays: null,
    order: 'date',
  });

  const isFiltered = filter.type !== null || filter.withinDays !== null;
  const emptyState = isFiltered ? (
    <EmptyState
      icon="calendar-search"
      title={t('courses.empty.filteredTitle')}
      message={t('courses.empty.filteredMessage')}
      action={{
        label: t('courses.empty.clearFilters'),
        onPress: () => setFilter({ ...filter, type: null, withinDays: null }),
      }}
    />
  ) : (
    <EmptyState
      icon="school-outline"
      title={t('courses.empty.title')}
      message={t('courses.empty.message')}
    />
  );

  return (
    <ListScreen
      title={t('courses.title')}
      headerAction={
        <IconButton
          icon="calendar-check-outline"
          color="heading"
          label={t('courses.registrations.title')}
          onPress={() => navigation.navigate('MyRegistrations', undefined, { pop: true })}
        />
      }
      state={schedule}
      items={filterCourses(schedule.data ?? [], filter, { now, origin })}
      getKey={match => match.course.id}
      renderItem={match => <CourseCard {...match} />}
      emptyState={emptyState}
    >
      <CourseFilters filter={filter} onChange={setFilter} />
      {filter.order === 'distance' && (origin ? <OriginChip /> : <OriginPrompt />)}
    </ListScreen>
  );
}
