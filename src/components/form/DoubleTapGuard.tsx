import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../common/Column';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Ignores taps just after it mounts. A footer has the same position on every screen, so the second
 * tap of a double tap would otherwise confirm a screen that the user has not seen.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap={8} style={isBlocking && styles.blocking}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'box-only' },
});
