import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { copyCatalogFile, deleteCatalogFile } from '@/services/catalog/catalogFile';

jest.mock('expo-asset', () => ({ Asset: Object.assign(jest.fn(), { fromModule: jest.fn() }) }));

function createFile(directory, name) {
  const file = new File(directory, name);
  file.write('content');
  return file;
}

function installFrom(sourceFile) {
  Asset.mockImplementation(() => ({ downloadAsync: async () => ({ localUri: sourceFile.uri }) }));
  return copyCatalogFile(1, jest.fn());
}

function listCacheFileNames() {
  return Paths.cache.list().map((entry) => entry.name);
}

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

test('an asset that Android extracted to the cache leaves no second copy', async () => {
  await installFrom(createFile(Paths.cache, 'ExponentAsset-0a1b.db'));
  expect(listCacheFileNames()).toEqual(['catalog.db']);
});

test("an asset outside the cache, as in iOS's bundle, is copied", async () => {
  const bundledFile = createFile(Paths.document, 'catalog.db');
  await installFrom(bundledFile);
  expect(listCacheFileNames()).toEqual(['catalog.db']);
  expect(bundledFile.exists).toBe(true);
});

test('deleting the catalogue also removes an interrupted extraction, and nothing else', async () => {
  for (const name of ['catalog.db', 'ExponentAsset-0a1b.db', 'ExponentAsset-2c3d.ttf']) {
    createFile(Paths.cache, name);
  }
  await deleteCatalogFile();
  expect(listCacheFileNames()).toEqual(['ExponentAsset-2c3d.ttf']);
});
