import { StyleSheet, View } from 'react-native';
import type { Action } from './Action';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({ icon, title, message, action, secondaryAction }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} size={88} />
      <Text variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text variant="supporting" isCentered>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: 400,
    padding: 16,
  },
  title: { marginTop: 8 },
  actions: { gap: 10, minWidth: 220, maxWidth: '100%', marginTop: 10 },
});
