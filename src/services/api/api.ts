import type { EndpointInput, EndpointName, EndpointReply } from '@/domain/api/endpoints';
import type { ErrorCode } from '@/domain/api/errors';

export type ApiErrorCode =
  | ErrorCode
  /** No reply arrived within the timeout. */
  | 'offline'
  /** The reply did not match its schema, as when a proxy or a captive portal answers. */
  | 'invalidReply'
  /** The build has no server address. */
  | 'noServer'
  /** The session that sent the request ended before the reply arrived. */
  | 'sessionEnded';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later without any action by the user. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'invalidReply', 'rateLimited', 'internal', 'unavailable');
}

export type RequestArguments<Name extends EndpointName> =
  EndpointInput<Name> extends undefined ? [] : [input: EndpointInput<Name>];

/** Calls an entry of `ENDPOINTS`. Rejects with an `ApiError`. */
export type SendRequest = <Name extends EndpointName>(
  name: Name,
  ...args: RequestArguments<Name>
) => Promise<EndpointReply<Name>>;

export interface Api {
  /** false if the build has no server address, in which case every request fails with `noServer`. */
  hasServer: boolean;
  sendRequest: SendRequest;
}
