import { createUserRow } from '../../server/account/users';
import { hashPassword } from '../../server/auth/hashing';
import { loadProducts } from '../../server/barcodes/loadProducts';
import type { Store } from '../../server/store/store';
import { SAMPLE_PRODUCTS } from './sampleProducts';
import { TEST_LOGINS } from './testLogins';

/** Adds the test logins and sample products that `store` lacks. */
export async function seedStore(store: Store): Promise<void> {
  for (const { username, password, email, premiumUntil } of Object.values(TEST_LOGINS)) {
    const user = createUserRow(username, await hashPassword(password));
    if (premiumUntil !== null) user.premiumUntil = new Date(premiumUntil);
    if (await store.users.insert(user)) await store.users.setAddress(user.id, 'email', email);
  }
  for (const product of SAMPLE_PRODUCTS) {
    const isStored = product.barcode !== null && (await store.products.find(product.barcode));
    if (!isStored) await loadProducts(store, [product]);
  }
}
