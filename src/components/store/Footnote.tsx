import { Column } from '../common/Column';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

export function Footnote({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Row gap={6} align="flex-start">
      <Icon name={icon} size={16} color="hint" />
      <Column fills>
        <Text variant="caption">{message}</Text>
      </Column>
    </Row>
  );
}
