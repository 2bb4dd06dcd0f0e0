import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUSES, type ErrorCode, type ErrorReply } from '@/domain/api/errors';

/** Validation lists every invalid field, which could make the reply larger than the request. */
const MAX_MESSAGE_LENGTH = 500;

/** An error whose code and message are safe to send to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return new ApiError('internal', 'Internal server error');
  return new ApiError(statusCode === 413 ? 'tooLarge' : 'invalidRequest', message);
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } = convertToApiError(error);
  if (code === 'internal') request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  const body: ErrorReply = { code, message: message.slice(0, MAX_MESSAGE_LENGTH) };
  reply.code(ERROR_STATUSES[code]).send(body);
}
