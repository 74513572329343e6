import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
import type { Action } from './Action';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

const toneIcons: Record<Tone, IconName> = {
  positive: 'check-circle-outline',
  caution: 'alert-outline',
  negative: 'alert-circle-outline',
  water: 'information-outline',
  hint: 'information-outline',
};

/** An inline message. Screen readers announce a negative one when it appears. */
export function Notice({
  message,
  title,
  tone = 'water',
  icon = toneIcons[tone],
  action,
}: NoticeProps) {
  const isError = tone === 'negative';
  return (
    <Card edge={tone}>
      <Row gap={10} align="flex-start">
        <Icon name={icon} color={tone} />
        <Column
          fills
          role={isError ? 'alert' : undefined}
          aria-live={isError ? 'polite' : undefined}
        >
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="supporting" color="text">
            {message}
          </Text>
          {action && <Button {...action} variant="secondary" size="small" style={styles.action} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginTop: 8 },
});
