import { z } from 'zod';

import {
  addressSchema,
  CODE_LENGTH,
  codeSchema,
  currentPasswordSchema,
  getAddressChannel,
  newPasswordSchema,
  PASSWORD_LENGTH,
  USERNAME_LENGTH,
  usernameSchema,
  type CodeChannel,
} from '@/domain/api/credentials';
import { i18n } from '@/locales/i18n';

type TextSchema = z.ZodType<string, string>;

/** `any` accepts an address of either channel. */
export type AddressKind = CodeChannel | 'any';

/** Applies the server's `schema`, with one translated message for any violation. */
function createField(schema: TextSchema, getMessage: () => string): TextSchema {
  return z
    .string()
    .refine((text) => schema.safeParse(text).success, { error: getMessage })
    .pipe(schema);
}

export const usernameField = createField(usernameSchema, () =>
  i18n.t('account.fields.usernameRule', USERNAME_LENGTH),
);
export const currentPasswordField = createField(currentPasswordSchema, () =>
  i18n.t('account.fields.passwordRequired'),
);
export const newPasswordField = createField(newPasswordSchema, () =>
  i18n.t('account.fields.passwordRule', PASSWORD_LENGTH),
);
export const codeField = createField(codeSchema, () =>
  i18n.t('account.fields.codeRule', { length: CODE_LENGTH }),
);

export function createAddressField(kind: AddressKind): TextSchema {
  const schema = addressSchema.refine((text) => kind === 'any' || getAddressChannel(text) === kind);
  return createField(schema, () => i18n.t(`account.addresses.${kind}.rule`));
}
