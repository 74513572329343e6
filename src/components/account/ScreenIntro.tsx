import type { ColorName } from '../../theme';
import { Column } from '../common/Column';
import type { IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

interface ScreenIntroProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorName;
}

export function ScreenIntro({ icon, title, message, color = 'positive' }: ScreenIntroProps) {
  return (
    <Column gap={10}>
      <Row gap={12}>
        <IconDisc icon={icon} size={48} color={color} />
        <Column fills>
          <Text variant="title" role="heading">
            {title}
          </Text>
        </Column>
      </Row>
      {message ? <Text variant="supporting">{message}</Text> : null}
    </Column>
  );
}
