import { openCatalog } from '@/catalog/openCatalog';

import { openNodeConnection } from '../../../scripts/sqlite/nodeConnection';
import { writeTestCatalog } from '../../support/catalog';

async function createInstalledCatalog(foods) {
  const installedPath = await writeTestCatalog(foods);
  const { info } = await openCatalog(openNodeConnection(installedPath));
  return { info, installedPath, install: jest.fn() };
}

/** Real SQLite and a real catalogue file, with mocks for the device's other services. */
export async function createTestServices(database, foods) {
  return {
    openDatabase: async () => database,
    catalogAsset: await createInstalledCatalog(foods),
    haptics: { playConfirmation: jest.fn(), playWarning: jest.fn() },
  };
}
