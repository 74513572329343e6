import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Tone } from '../../theme';
import { Column } from '../common/Column';
import { Text } from '../common/Text';

interface FooterAlertProps {
  title?: string;
  message: string;
  tone?: Tone;
}

/** A footer does not scroll, so this stays compact enough to leave its button on a small screen. */
export function FooterAlert({ title, message, tone = 'negative' }: FooterAlertProps) {
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title ?? message);
  }, [title, message]);

  const textProps = { color: tone, isCentered: true, maxFontSizeMultiplier: 1.5 };
  return (
    <Column gap={0} role="alert">
      {title ? (
        <Text variant="cardTitle" {...textProps}>
          {title}
        </Text>
      ) : null}
      <Text variant="supporting" {...textProps}>
        {message}
      </Text>
    </Column>
  );
}
