import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from './Row';
import { Text } from './Text';

/** The value moves under the label when both do not fit on one line. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row isSpread wraps accessible style={styles.row}>
      <Text variant="supporting" color="hint">
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: 16, paddingHorizontal: spacing.cardPadding, paddingVertical: 12 },
  value: { flexShrink: 1 },
});
