import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Landscape } from '../artwork/Landscape';
import { Column } from '../common/Column';
import { Text } from '../common/Text';

/** In a shorter window, or with larger text, the drawing would push a form's fields out of view. */
const MIN_WINDOW_HEIGHT_FOR_DRAWING = 640;

interface LandscapeCardProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function LandscapeCard({ title, message, children }: LandscapeCardProps) {
  const { height, fontScale } = useWindowDimensions();
  const hasDrawing = height / fontScale >= MIN_WINDOW_HEIGHT_FOR_DRAWING;
  return (
    <View style={[styles.card, !hasDrawing && styles.filled]}>
      {hasDrawing && (
        <View aria-hidden style={styles.drawing}>
          <Landscape />
        </View>
      )}
      <Column gap={4} style={styles.content}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="supporting">{message}</Text>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  filled: { backgroundColor: colors.deepGreen },
  drawing: { height: 150, marginBottom: -16 },
  content: { padding: spacing.cardPadding },
});
