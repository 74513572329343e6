import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import type { Action } from '../common/Action';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

/** A question and the link that answers it, for switching between sign-in and sign-up. */
export function AlternativeAction({ question, ...action }: Action & { question: string }) {
  return (
    <Row wraps style={styles.row}>
      <Text variant="supporting" isCentered>
        {question}
      </Text>
      <Button {...action} variant="link" size="small" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    rowGap: 0,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
