import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { courseTypes } from '../../../domain/courses/course';
import type { CourseFilter } from '../../../domain/courses/filterCourses';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';

const dayRanges = [null, 7, 30, 90];
const orders = ['date', 'distance'] as const;

interface CourseFiltersProps {
  filter: CourseFilter;
  onChange(filter: CourseFilter): void;
}

export function CourseFilters({ filter, onChange }: CourseFiltersProps) {
  const { t } = useTranslation();
  const [isChoosingDates, setIsChoosingDates] = useState(false);

  function describeRange(count: number | null): string {
    return count === null
      ? t('courses.filters.anyDate')
      : t('courses.filters.withinDays', { count });
  }

  return (
    <Column gap={6}>
      <SegmentedControl
        label={t('courses.filters.type')}
        options={[
          { value: null, label: t('common.all') },
          ...courseTypes.map(value => ({ value, label: t(`courses.filters.types.${value}`) })),
        ]}
        value={filter.type}
        onChange={type => onChange({ ...filter, type })}
      />
      <Row gap={0} isSpread wraps>
        <ChipGroup
          label={t('courses.filters.order')}
          options={orders.map(value => ({ value, label: t(`courses.filters.${value}`) }))}
          value={filter.order}
          onChange={order => onChange({ ...filter, order })}
        />
        <Chip
          role="button"
          label={describeRange(filter.withinDays)}
          isSelected={filter.withinDays !== null}
          onPress={() => setIsChoosingDates(true)}
        />
      </Row>
      <Sheet
        isVisible={isChoosingDates}
        title={t('courses.filters.dates')}
        onClose={() => setIsChoosingDates(false)}
      >
        <ChipGroup
          label={t('courses.filters.dates')}
          options={dayRanges.map(value => ({ value, label: describeRange(value) }))}
          value={filter.withinDays}
          onChange={withinDays => {
            onChange({ ...filter, withinDays });
            setIsChoosingDates(false);
          }}
        />
      </Sheet>
    </Column>
  );
}
