import type { FastifyInstance } from 'fastify';

interface RequestOptions {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** `sendRequest('POST /tags', { token, body })` resolves to the status and the parsed JSON body. */
export function createRequestSender(server: FastifyInstance) {
  return async (requestLine: string, { token, body, headers }: RequestOptions = {}) => {
    const [method, url] = requestLine.split(' ');
    const response = await server.inject({
      method,
      url,
      body,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = response.body && response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
}
