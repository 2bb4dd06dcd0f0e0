import { i18n } from '@/locales/i18n';
import { ApiError } from '@/services/api/api';

/** Returns the message for a failed server call. */
export function describeApiError(error: unknown): string {
  const code = error instanceof ApiError ? error.code : null;
  switch (code) {
    case 'unauthorized':
    case 'wrongAccount':
    case 'sessionEnded':
      return i18n.t('apiErrors.sessionEnded');
    // To the user, a server that is down is the same as no connection.
    case 'offline':
    case 'invalidReply':
    case 'internal':
    case 'unavailable':
      return i18n.t('common.offline');
    case 'invalidRequest':
    case null:
      return i18n.t('apiErrors.unexpected');
    default:
      return i18n.t(`apiErrors.${code}`);
  }
}
