import { useTranslation } from 'react-i18next';
import type { ResourceState } from '../../hooks/useResource';
import { useOpenTab } from '../../navigation/useOpenTab';
import { EmptyState } from '../common/EmptyState';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { Screen } from '../common/Screen';

/** The screen for a section that is not downloaded yet, or that the agency has withdrawn. */
export function MissingLawSection({ state }: { state: ResourceState<unknown> }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const openLaws = () => openTab({ screen: 'Laws', params: {} });
  return (
    <Screen title={t('laws.sectionTitle')}>
      {state.data === undefined ? (
        <ResourcePlaceholder state={state} />
      ) : (
        <EmptyState
          icon="book-remove-outline"
          title={t('laws.removed.title')}
          message={t('laws.removed.message')}
          action={{ label: t('laws.removed.action'), onPress: openLaws }}
        />
      )}
    </Screen>
  );
}
