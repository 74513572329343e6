import type { ComponentProps } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from './Button';
import { Column } from './Column';
import { Text } from './Text';

interface OnlineButtonProps extends ComponentProps<typeof Button> {
  offlineMessage: string;
}

/** A button that is disabled while offline, with the reason above it. */
export function OnlineButton({ offlineMessage, disabled, ...props }: OnlineButtonProps) {
  const isOnline = useIsOnline();
  return (
    <Column gap={8}>
      {!isOnline && (
        <Text variant="caption" color="caution" isCentered>
          {offlineMessage}
        </Text>
      )}
      <Button {...props} disabled={disabled || !isOnline} />
    </Column>
  );
}
