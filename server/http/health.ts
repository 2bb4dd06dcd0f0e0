import { ApiError } from './errors';
import type { RouteCall, RouteResult } from './route';

export async function checkHealth({
  context,
  request,
}: RouteCall<'checkHealth'>): RouteResult<'checkHealth'> {
  try {
    await context.store.checkConnection();
  } catch (error) {
    request.log.error({ err: error }, 'health check failed');
    throw new ApiError('unavailable', 'The database is unreachable');
  }
  return { status: 'ok' };
}
