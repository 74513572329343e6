import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { Action } from './Action';
import { Button } from './Button';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap={spacing.betweenCards} style={styles.section}>
      <Row isSpread>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} variant="link" size="small" style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A screen already spaces its children by `betweenFields`.
  section: { marginTop: spacing.betweenSections - spacing.betweenFields },
  title: { flexShrink: 1 },
  // Keeps the 44 target without making the title row taller.
  action: { marginVertical: -10 },
});
