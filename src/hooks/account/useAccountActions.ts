import type { SignInReply } from '@/domain/api/auth';
import type { EndpointInput } from '@/domain/api/endpoints';
import { i18n } from '@/locales/i18n';
import { refreshAccount } from '@/workflows/account/entitlement';
import { deleteAccount, signOut, signOutOfBrowser } from '@/workflows/account/signOut';

import { useServices } from '../app/useServices';
import { showToast } from '../ui/useToast';

type AccountEndpoint =
  | 'register'
  | 'signIn'
  | 'requestCode'
  | 'verifyCode'
  | 'updateAccount'
  | 'changePassword'
  | 'addAddress'
  | 'verifyAddress'
  | 'removeAddress'
  | 'deleteAccount';

type AccountActions = {
  [Name in AccountEndpoint]: (input: EndpointInput<Name>) => Promise<void>;
} & {
  refreshAccount(): Promise<void>;
  /** `clearsCopy` applies only to web access. */
  signOut(options: { clearsCopy: boolean }): Promise<void>;
};

/** Server calls that keep the stored account in step. Run them with `useServerAction` or `useServerForm`. */
export function useAccountActions(): AccountActions {
  const services = useServices();
  const { session } = services;
  const { sendRequest, updateAccount } = session;

  async function startSession(reply: SignInReply): Promise<void> {
    await session.start(reply);
    showToast({ message: i18n.t('account.signedInAs', { username: reply.account.username }) });
  }

  return {
    register: (input) => sendRequest('register', input).then(startSession),
    signIn: (input) => sendRequest('signIn', input).then(startSession),
    requestCode: (input) => sendRequest('requestCode', input),
    verifyCode: (input) => sendRequest('verifyCode', input).then(startSession),
    updateAccount: (input) => sendRequest('updateAccount', input).then(updateAccount),
    changePassword: (input) => sendRequest('changePassword', input),
    addAddress: (input) => sendRequest('addAddress', input),
    verifyAddress: (input) => sendRequest('verifyAddress', input).then(updateAccount),
    removeAddress: (input) => sendRequest('removeAddress', input).then(updateAccount),
    refreshAccount: () => refreshAccount(session, services.billing),
    async deleteAccount({ password }) {
      await deleteAccount(services, password);
      showToast({ message: i18n.t('account.deletion.done') });
    },
    async signOut(options) {
      await (services.isWebAccess ? signOutOfBrowser(services, options) : signOut(services));
      showToast({ message: i18n.t('account.signOut.done') });
    },
  };
}
