import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ResourceState } from '../../hooks/useResource';
import { EmptyState } from '../common/EmptyState';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { Screen } from '../common/Screen';

interface MissingRecordScreenProps {
  title: string;
  /** Shown when the list is downloaded and lacks the record. */
  message: string;
  state: ResourceState<unknown>;
}

/** Stands in for a detail screen whose record is not in its list. */
export function MissingRecordScreen({ title, message, state }: MissingRecordScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backAction = { label: t('common.close'), onPress: () => navigation.goBack() };
  return (
    <Screen title={title}>
      {state.data === undefined || state.isFetching || state.error ? (
        <ResourcePlaceholder state={state} />
      ) : (
        <EmptyState icon="file-search-outline" title={message} action={backAction} />
      )}
    </Screen>
  );
}
