import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { lawActivities } from '../../../domain/laws/lawSection';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { ChipGroup } from '../common/ChipGroup';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import type { IconName } from '../common/Icon';
import { ListScreen } from '../common/ListScreen';
import { SearchBox } from '../common/SearchBox';
import { Section } from '../common/Section';
import { LawCard } from './LawCard';
import { useLawListItems, type LawFilters } from './useLawListItems';

/** On a narrower screen the chips wrap, or the last activity would be out of sight. */
const CHIP_ROW_WIDTH = 360;

interface LawBrowserProps {
  initialFilters: LawFilters;
  tabIcon?: IconName;
}

/** The searchable list of laws, as a whole screen. */
export function LawBrowser({ initialFilters, tabIcon }: LawBrowserProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const laws = useResource(useServices().laws.sections);
  const [activity, setActivity] = useState(initialFilters.activity);
  const [query, setQuery] = useState(initialFilters.query ?? '');
  const filters = { activity, query: useDeferredValue(query) };
  const { items, prefixes, totalMatchCount } = useLawListItems(laws.data, filters);

  const activityOptions = lawActivities.map(value => ({
    value,
    label: t(`laws.activityChips.${value}`),
  }));

  function getEmptyState(): EmptyStateProps {
    if (totalMatchCount === null) {
      return {
        icon: 'book-clock-outline',
        title: t('laws.nonePublished.title'),
        message: t('laws.nonePublished.message'),
      };
    }
    if (activity && totalMatchCount > 0) {
      return {
        icon: 'book-search-outline',
        title: t('laws.noMatchInActivity.title', { activity: t(`laws.activities.${activity}`) }),
        message: t('laws.noMatchInActivity.message', { count: totalMatchCount }),
        action: {
          label: t('laws.noMatchInActivity.action'),
          onPress: () => setActivity(undefined),
        },
      };
    }
    return {
      icon: 'book-search-outline',
      title: t('laws.noMatch.title'),
      message: t('laws.noMatch.message'),
      action: { label: t('laws.noMatch.action'), onPress: () => setQuery('') },
    };
  }

  return (
    <ListScreen
      title={t('laws.title')}
      tabIcon={tabIcon}
      state={laws}
      items={items}
      getKey={item => ('heading' in item ? item.heading : item.section.id)}
      renderItem={item =>
        'heading' in item ? (
          <Section title={item.heading} />
        ) : (
          <LawCard section={item.section} places={item.places} prefixes={prefixes} />
        )
      }
      emptyState={<EmptyState {...getEmptyState()} />}
    >
      <SearchBox label={t('laws.searchLabel')} value={query} onChangeText={setQuery} />
      <ChipGroup
        label={t('laws.activityLabel')}
        options={[{ value: undefined, label: t('common.all') }, ...activityOptions]}
        value={activity}
        onChange={setActivity}
        scrolls={width / fontScale >= CHIP_ROW_WIDTH}
      />
    </ListScreen>
  );
}
