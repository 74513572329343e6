import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Row';
import { Text } from './Text';

interface RecordCardProps {
  icon: IconName;
  iconFill?: string;
  title: string;
  subtitle: string;
  facts?: string[];
  status: BadgeProps & Required<Pick<BadgeProps, 'tone'>>;
  /** A license, confirmation or decal number. */
  number?: string | null;
  children?: ReactNode;
  onPress?(): void;
}

/** The card for anything a user holds: a license, harvest, observation, vehicle or registration. */
export function RecordCard({
  icon,
  iconFill,
  title,
  subtitle,
  facts = [],
  status,
  number,
  children,
  onPress,
}: RecordCardProps) {
  return (
    <Card edge={status.tone} onPress={onPress}>
      <Row gap={12}>
        <IconDisc icon={icon} fill={iconFill} />
        <Column gap={0} fills>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </Column>
        {onPress && <Icon name="chevron-right" color="hint" />}
      </Row>
      <Row wraps>
        <Row gap={6} wraps style={styles.badges}>
          <Badge {...status} />
          {facts.map(fact => (
            <Badge key={fact} label={fact} />
          ))}
        </Row>
        {number ? (
          <Text variant="label" style={styles.number}>
            {number}
          </Text>
        ) : null}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
  number: { marginLeft: 'auto' },
});
