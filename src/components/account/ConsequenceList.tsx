import type { Tone } from '../../theme';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface ConsequenceListProps {
  title: string;
  icon: IconName;
  tone: Tone;
  items: string[];
}

export function ConsequenceList({ title, icon, tone, items }: ConsequenceListProps) {
  return (
    <Section title={title}>
      <Card edge={tone}>
        {items.map(item => (
          <Row key={item} gap={10} align="flex-start">
            <Icon name={icon} color={tone} />
            <Column fills>
              <Text>{item}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
