import { openCatalog } from '@/catalog/openCatalog';
import { ApiError } from '@/services/api/api';

import { openNodeConnection } from '../../../scripts/sqlite/nodeConnection';
import { FREE_ACCOUNT } from '../../support/accounts';
import { deleteTestCatalogs, writeTestCatalog } from '../../support/catalog';

afterAll(deleteTestCatalogs);

async function createInstalledCatalog(foods) {
  const installedPath = await writeTestCatalog(foods);
  const { info } = await openCatalog(openNodeConnection(installedPath));
  return { info, installedPath, installFile: jest.fn(), deleteFile: jest.fn() };
}

/** Answers each endpoint with its function in `handlers`, and any other as if offline. */
export function createTestApi(handlers = {}) {
  return {
    hasServer: true,
    sendRequest: jest.fn(async (name, input) => {
      if (!handlers[name]) throw new ApiError('offline', `No handler for ${name}`);
      return handlers[name](input);
    }),
  };
}

/** Returns the only page of a pull by `FREE_ACCOUNT`. */
export function createPullReply(records) {
  const serverTime = new Date().toISOString();
  const { userId } = FREE_ACCOUNT;
  return { userId, epoch: 'epoch', serverTime, nextSince: serverTime, records, remainingCount: 0 };
}

/** Real SQLite and a real catalogue file, with mocks for the device's other services. */
export async function createTestServices(database, foods) {
  return {
    acquireDatabaseLock: async () => {},
    openDatabase: async () => database,
    catalogAsset: await createInstalledCatalog(foods),
    api: createTestApi(),
    tokenStore: { getRequestHeaders: jest.fn(), saveToken: jest.fn() },
    subscribeToConnectivity: jest.fn(() => jest.fn()),
    billing: null,
    healthStore: null,
    isWebAccess: false,
    printer: { action: 'share', printDocument: jest.fn() },
    textSharer: { shareText: jest.fn() },
    files: {
      action: 'share',
      pickFile: jest.fn(async () => null),
      shareFile: jest.fn(async () => 'shareSheet'),
      mailFile: jest.fn(async () => 'mailComposer'),
      deleteTemporaryFiles: jest.fn(),
    },
    haptics: { playConfirmation: jest.fn(), playWarning: jest.fn() },
  };
}
