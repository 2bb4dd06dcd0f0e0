import {
  LogController,
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import pino, { type DestinationStream } from 'pino';

const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 200;

export interface LogOptions {
  level: string;
  /** Defaults to stdout. */
  stream?: DestinationStream;
}

/** Writes to stdout in batches, saving a system call per request. pino also flushes it on exit. */
export function createBufferedLogStream(): DestinationStream {
  return pino.destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
}

/**
 * Replaces the default serializers, which would log personal data: the client's IP address, the
 * barcode in a URL, and the row values in a PostgreSQL error's `detail`.
 */
export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    },
  };
}

/** Logs each request once, on completion, instead of Fastify's two lines. */
export class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}

/** Logs the failure of an external service, whose message may quote `sensitiveValues`. */
export function logProviderError(
  log: FastifyBaseLogger,
  error: unknown,
  sensitiveValues: readonly string[],
): void {
  const reason = sensitiveValues.reduce(
    (text, value) => text.replaceAll(value, '[redacted]'),
    String(error),
  );
  log.error({ reason }, 'provider call failed');
}
