import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/common/ErrorBoundary';

/** A crash in one tab leaves the others, above all the wallet, usable. */
export function renderInErrorBoundary({ children }: { children: ReactElement }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
