import { ApiError } from '../services/api/ApiError';
import { useSession } from './useSession';

/** Returns `error`, or null for a 401 after which the user has signed in again. */
export function useCurrentError<T>(error: T): T | null {
  const { token } = useSession();
  const isUnauthorized = error instanceof ApiError && error.failure === 'unauthorized';
  return isUnauthorized && token ? null : error;
}
