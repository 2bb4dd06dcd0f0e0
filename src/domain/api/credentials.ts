import { z } from 'zod';

export const USERNAME_LENGTH = { min: 3, max: 30 };
export const PASSWORD_LENGTH = { min: 8, max: 128 };
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_ADDRESS_LENGTH = 254;

/** Letters a-z, digits, dots, hyphens and underscores. Parses to lower case. */
export const usernameSchema = z
  .string()
  .trim()
  .min(USERNAME_LENGTH.min)
  .max(USERNAME_LENGTH.max)
  .regex(/^[\w.-]+$/)
  .toLowerCase();

/** Normalized because keyboards differ in how they encode accented letters. */
export const newPasswordSchema = z
  .string()
  .min(PASSWORD_LENGTH.min)
  .max(PASSWORD_LENGTH.max)
  .normalize('NFC');

/** Has no minimum length, so raising that minimum does not lock out existing accounts. */
export const currentPasswordSchema = z.string().min(1).max(PASSWORD_LENGTH.max).normalize('NFC');

export const codeSchema = z.string().trim().length(CODE_LENGTH).regex(/^\d+$/);

export const codeChannelSchema = z.enum(['email', 'sms']);
export type CodeChannel = z.infer<typeof codeChannelSchema>;

export function getAddressChannel(address: string): CodeChannel {
  return address.includes('@') ? 'email' : 'sms';
}

const ADDRESS_FORMATS = { email: z.email(), sms: z.e164() };

/** An e-mail address, parsed to lower case, or a phone number with country code, parsed to E.164. */
export const addressSchema = z
  .string()
  .trim()
  .max(MAX_ADDRESS_LENGTH, { abort: true })
  .overwrite((text) =>
    getAddressChannel(text) === 'email' ? text.toLowerCase() : text.replace(/[\s().-]/g, ''),
  )
  .refine((address) => ADDRESS_FORMATS[getAddressChannel(address)].safeParse(address).success);
