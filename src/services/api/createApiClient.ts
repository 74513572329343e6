import type { AxiosResponse, ResponseType } from 'axios';
import { errorResponseSchema } from '../../../domain/contract/errorResponse';
import type { Route, RouteInput } from '../../../domain/contract/route';
import type { Device } from '../../device/Device';
import type { Session } from '../../stores/createSession';
import { ApiError } from './ApiError';
import { parseResponse } from './parseResponse';

const DEFAULT_TIMEOUT_MS = 15_000;

interface RequestParts {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

interface RequestOptions {
  headers?: Record<string, string>;
  responseType?: ResponseType;
  timeoutMs?: number;
}

type InputArgument<R extends Route> = keyof RouteInput<R> extends never
  ? []
  : [input: RouteInput<R>];

function buildPath(route: Route, params: RequestParts['params'] = {}): string {
  return route.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

/** Only a body in the API's error format is trusted: a proxy or Wi-Fi portal can send any status. */
function classifyErrorResponse({ status, data }: AxiosResponse<unknown>, route: Route): ApiError {
  const response = errorResponseSchema.safeParse(data).data;
  if (status >= 500 || status === 408 || status === 429)
    return new ApiError('unavailable', response);
  if (!response) return new ApiError('malformed');
  const isUnauthorized = status === 401 && route.access === 'account';
  return new ApiError(isUnauthorized ? 'unauthorized' : 'refused', response);
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(device: Pick<Device, 'http' | 'appVersion'>, session: Session) {
  async function sendWithTimeout(route: Route, parts: RequestParts, options: RequestOptions) {
    // On Android, axios reports its own timeout as a network error.
    const abortController = new AbortController();
    const timer = setTimeout(
      () => abortController.abort(),
      options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    );
    try {
      return await device.http.request<unknown>({
        method: route.method,
        url: buildPath(route, parts.params),
        params: parts.query,
        // Android rejects a POST or PUT without a body.
        data: parts.body ?? (route.method === 'POST' || route.method === 'PUT' ? {} : undefined),
        headers: { 'X-App-Version': device.appVersion, ...options.headers },
        responseType: options.responseType,
        signal: abortController.signal,
        validateStatus: null,
        withCredentials: false,
      });
    } catch {
      throw new ApiError(abortController.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  /** The unparsed reply, for ETags, uploads and binary bodies. Rejects from status 400 upward. */
  async function send(route: Route, parts: RequestParts = {}, options: RequestOptions = {}) {
    const { user, token: sessionToken } = session.state.getState();
    const token = route.access === 'account' ? sessionToken : null;
    if (route.access === 'account' && !token) throw new ApiError('unauthorized');

    const headers = { ...options.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await sendWithTimeout(route, parts, { ...options, headers });
    if (token && session.state.getState().user?.id !== user?.id) throw new ApiError('superseded');
    if (response.status < 400) return response;

    const error = classifyErrorResponse(response, route);
    if (token && error.failure === 'unauthorized') await session.expireToken(token);
    throw error;
  }

  /** Calls a route of the contract and checks the reply against its schema. Rejects with `ApiError`. */
  async function call<R extends Route>(route: R, ...[input]: InputArgument<R>) {
    return parseResponse(route, await send(route, input as RequestParts | undefined));
  }

  return { call, send };
}
