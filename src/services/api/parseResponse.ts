import type { AxiosResponse } from 'axios';
import type { Route, RouteResponse } from '../../../domain/contract/route';
import { ApiError } from './ApiError';

/** A reply that fails the route's schema, such as a Wi-Fi portal's page, is not a success. */
export function parseResponse<R extends Route>(
  route: R,
  { status, data }: AxiosResponse<unknown>,
): RouteResponse<R> {
  const result = route.response?.safeParse(data) ?? { success: status === 204, data: undefined };
  if (!result.success) throw new ApiError('malformed');
  return result.data as RouteResponse<R>;
}
