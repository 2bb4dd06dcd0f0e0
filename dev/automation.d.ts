import type { Catalog, CatalogInfo } from '@/catalog/catalog';
import type { UserDatabase } from '@/db/userDatabase';
import type { Session } from '@/workflows/account/session';

/** What the dev entry exchanges with browser tests and benchmarks. */
declare global {
  /** Set before the page loads to replace the bundled catalogue. */
  var lipidaryCatalog: { info: CatalogInfo; url: string } | undefined;
  /** Set to choose the reply of the health store's stand-in. */
  var lipidaryActivity: { kcal: number; minutes: number } | 'denied' | undefined;
  /** Set by the dev entry once the database is open. */
  var lipidaryDatabase: UserDatabase | undefined;
  var lipidarySession: Session | undefined;
  /** Resolves to the app's catalogue once it is installed. */
  var lipidaryWaitForCatalog: (() => Promise<Catalog | undefined>) | undefined;
}
