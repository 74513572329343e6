import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { LawBrowser } from '../../components/laws/LawBrowser';
import type { TabParams } from '../../navigation/routes';

/** A link with filters restarts the list at its top. The tab bar passes none, and keeps the list. */
export function LawsScreen({ route: { params } }: BottomTabScreenProps<TabParams, 'Laws'>) {
  const [lastLink, setLastLink] = useState({ params, key: 0 });
  if (params && params !== lastLink.params) setLastLink({ params, key: lastLink.key + 1 });
  return (
    <LawBrowser
      key={lastLink.key}
      initialFilters={lastLink.params ?? {}}
      tabIcon="book-open-page-variant"
    />
  );
}
