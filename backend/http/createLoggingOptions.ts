import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import pg from 'pg';
import type { Settings } from '../settings';

const SENSITIVE_PATTERNS = {
  query: /\?[^\s"]+/g,
  email: /[^\s<>"'(),;]{1,64}@[^\s<>"'(),;]+/g,
  coordinate: /-?\d{1,3}\.\d{4,}/g,
  token: /[\w+-]{40,}/g,
};

/** PostgreSQL quotes the offending value in the message of each error of this SQLSTATE class. */
const DATA_EXCEPTION_CLASS = '22';

function redactText(text: string): string {
  let redactedText = text;
  for (const [name, pattern] of Object.entries(SENSITIVE_PATTERNS)) {
    redactedText = redactedText.replace(pattern, `[${name}]`);
  }
  return redactedText;
}

/** Keeps only these four properties: others, such as a database error's `detail`, hold row values. */
function serializeError(error: FastifyError) {
  const isDataException =
    error instanceof pg.DatabaseError && error.code.startsWith(DATA_EXCEPTION_CLASS);
  return {
    type: error.constructor.name,
    code: error.code,
    message: isDataException ? 'data exception' : redactText(String(error.message)),
    stack: error.stack?.match(/^ +at .*$/gm)?.join('\n') ?? '',
  };
}

/** The route is the pattern, such as `/orders/:id`. The URL and the client address are left out. */
function serializeRequest({ method, routeOptions }: FastifyRequest) {
  return { method, route: routeOptions.url };
}

/** Logs each request once, when it completes. */
class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply) {
    const entry = {
      req: request,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    if (error) reply.log.error({ ...entry, err: error }, 'request errored');
    else reply.log.info(entry, 'request completed');
  }
}

/** JSON lines on standard output that hold no position, identity or secret. */
export function createLoggingOptions(level: Settings['LOG_LEVEL']) {
  return {
    logger: { level, serializers: { req: serializeRequest, err: serializeError, msg: redactText } },
    logController: new RequestLogController(),
  } satisfies FastifyServerOptions;
}
