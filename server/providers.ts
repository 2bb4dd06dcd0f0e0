import { pathToFileURL } from 'node:url';

import { z } from 'zod';

export interface VerifiedPurchase {
  /** Identical for every receipt and renewal of one purchase, and unique across app stores. */
  purchaseId: string;
  premiumUntil: Date;
}

/** The external services, which an operator supplies as the named exports of a module. */
export interface Providers {
  sendMail?: (message: { to: string; subject: string; text: string }) => Promise<void>;
  /** `to` is in E.164 format. */
  sendSms?: (message: { to: string; text: string }) => Promise<void>;
  /** Resolves to null for an invalid receipt. Rejects if the app store is unreachable. */
  checkReceipt?: (receipt: string) => Promise<VerifiedPurchase | null>;
}

const providerSchema = z.instanceof(Function).optional();
const providersSchema = z
  .object({ sendMail: providerSchema, sendSms: providerSchema, checkReceipt: providerSchema })
  .refine(
    (providers) => Object.values(providers).some(Boolean),
    'Expected a named export sendMail, sendSms or checkReceipt',
  );

export async function loadProviders(modulePath: string): Promise<Providers> {
  const providers: Providers = await import(pathToFileURL(modulePath).href);
  const { error } = providersSchema.safeParse(providers);
  if (error) throw new Error(`Invalid PROVIDERS_MODULE ${modulePath}:\n${z.prettifyError(error)}`);
  return providers;
}
