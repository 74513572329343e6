import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import type { EmptyStateProps } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

/** An `EmptyState` for where height is scarce: the map's tray, a card or a sheet. */
export function CompactPrompt({ icon, title, message, action, secondaryAction }: EmptyStateProps) {
  return (
    <Column gap={10}>
      <Column aria-live="polite">
        <Row>
          <Icon name={icon} color="accent" />
          <Text variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </Text>
        </Row>
        {message ? <Text variant="supporting">{message}</Text> : null}
      </Column>
      {action && (
        <Row wraps>
          <Button {...action} size="small" style={styles.button} />
          {secondaryAction && (
            <Button {...secondaryAction} variant="secondary" size="small" style={styles.button} />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
