import {
  CODE_LIFETIME_MINUTES,
  getAddressChannel,
  type CodeChannel,
} from '@/domain/api/credentials';

import { logProviderError } from '../http/logging';
import type { RequestScope } from '../http/route';
import type { Providers } from '../providers';
import type { CodeTarget } from './codes';

const SUBJECTS = {
  signIn: 'Your Lipidary sign-in code',
  verifyAddress: 'Your Lipidary verification code',
};

export function listCodeChannels({ sendMail, sendSms }: Providers): CodeChannel[] {
  const channels: CodeChannel[] = [];
  if (sendMail) channels.push('email');
  if (sendSms) channels.push('sms');
  return channels;
}

/** Resolves to whether the provider accepted the message. Never rejects. */
export async function deliverCode(
  { context: { providers }, request }: RequestScope,
  { purpose, address }: CodeTarget,
  code: string,
): Promise<boolean> {
  const subject = SUBJECTS[purpose];
  const text =
    `${subject} is ${code}. It works once, for ${CODE_LIFETIME_MINUTES} minutes. ` +
    'If you did not ask for it, ignore this message.';
  try {
    await (getAddressChannel(address) === 'email'
      ? providers.sendMail?.({ to: address, subject, text })
      : providers.sendSms?.({ to: address, text }));
    return true;
  } catch (error) {
    logProviderError(request.log, error, [address, code]);
    return false;
  }
}
