import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ResourceState } from '../../hooks/useResource';
import { useToday } from '../../hooks/useToday';
import { describeError } from '../../i18n/describeError';
import { describeSavedTime } from '../../i18n/describeSavedTime';
import { spacing } from '../../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Row } from './Row';
import { Text } from './Text';
import { useRetryAction } from './useRetryAction';

/** When the phone saved a resource, and a retry if its update failed while online. */
export function CacheStatus({ state }: { state: ResourceState<unknown> }) {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useIsOnline();
  const retryAction = useRetryAction(state);
  if (!state.savedAt) return null;
  return (
    <Column gap={spacing.betweenCards}>
      {state.error && isOnline && (
        <Notice
          tone="caution"
          title={t('common.updateFailed')}
          message={describeError(state.error)}
          action={retryAction}
        />
      )}
      <Row gap={6}>
        <Icon name="cloud-check-outline" size={16} color="hint" />
        <Text variant="caption" style={styles.time}>
          {describeSavedTime(state.savedAt, today)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 1 },
});
