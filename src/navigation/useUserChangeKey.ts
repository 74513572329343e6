import { useState } from 'react';
import { useSession } from '../hooks/useSession';

/**
 * A `navigationKey` that changes when the user signs out, is deleted or is replaced, which removes
 * their screens even past a discard guard. A guest who signs in keeps the key and their screens.
 */
export function useUserChangeKey(): string {
  const userId = useSession().user?.id;
  const [history, setHistory] = useState({ userId, departureCount: 0 });
  if (userId !== history.userId) {
    setHistory({ userId, departureCount: history.departureCount + (history.userId ? 1 : 0) });
  }
  return String(history.departureCount);
}
