import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ErrorResponse } from '../../domain/contract/errorResponse';
import { describeViolation } from '../../domain/rules/describeViolation';
import type { Fault } from './fault';
import { listenOnLoopback, LOOPBACK } from './listenOnLoopback';

const DEFAULT_DELAY_MS = 4000;

function sendError(response: ServerResponse, status: number, body: ErrorResponse): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** Starts the reply before cutting it, because browsers silently repeat an unanswered request. */
function sendTruncated(response: ServerResponse, body: Buffer): void {
  response.writeHead(200, { 'content-length': body.length + 1 });
  response.flushHeaders();
  response.write(body.subarray(0, body.length / 2), () => response.destroy());
}

/** The fault switch: a proxy in front of the real or the in-memory server. */
export async function startFaultProxy(targetUrl: string, port = 0) {
  let activeFault: Fault | null = null;
  let matchCount = 0;

  function takeFault({ method, url }: IncomingMessage): Fault | null {
    if (!activeFault) return null;
    const { requestPattern = '', skipCount = 0, repeatCount = Infinity } = activeFault;
    if (!new RegExp(requestPattern).test(`${method} ${url}`)) return null;
    matchCount += 1;
    return matchCount > skipCount && matchCount <= skipCount + repeatCount ? activeFault : null;
  }

  function forward(request: IncomingMessage, response: ServerResponse, dropsReply = false): void {
    const { method, headers, url: path } = request;
    const upstream = http.request(targetUrl, { method, headers, path, agent: false }, reply => {
      buffer(reply).then(
        body =>
          dropsReply
            ? sendTruncated(response, body)
            : response.writeHead(reply.statusCode ?? 502, reply.headers).end(body),
        () => response.destroy(),
      );
    });
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const fault = takeFault(request);
    switch (fault?.kind) {
      case 'hang':
        break;
      case 'delay':
        void sleep(fault.delayMs ?? DEFAULT_DELAY_MS, null, { ref: false }).then(() =>
          forward(request, response),
        );
        break;
      case 'fail':
        sendError(response, 500, {
          code: 'internal_error',
          message: describeViolation({ code: 'internal_error' }),
        });
        break;
      case 'refuse':
        sendError(response, fault.status ?? 422, {
          code: 'test_refusal',
          message: 'The test server refused this request.',
        });
        break;
      case 'captivePortal':
        response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Guest Wi-Fi</h1>');
        break;
      default:
        forward(request, response, fault?.kind === 'dropReply');
    }
  }

  const server = http.createServer(handleRequest);
  return {
    url: `http://${LOOPBACK}:${await listenOnLoopback(server, port)}`,
    handleRequest,
    getFault: () => activeFault,
    setFault(fault: Fault | null): void {
      activeFault = fault;
      matchCount = 0;
    },
    stop(): void {
      server.close();
      server.closeAllConnections();
    },
  };
}
