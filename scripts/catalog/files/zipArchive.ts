import path from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

import type { Table } from './csvTable';

/** The CSV files of a zip archive, each named without its directory. */
export interface CsvArchive {
  tables: Table[];
  getTable(name: string): Table;
  close(): void;
}

const openZipFile = promisify<string, yauzl.Options, ZipFile>(yauzl.open);

export async function openCsvArchive(archivePath: string): Promise<CsvArchive> {
  const zipFile = await openZipFile(archivePath, { autoClose: false });
  const openEntry = promisify<Entry, Readable>(zipFile.openReadStream.bind(zipFile));
  const tables: Table[] = [];
  await new Promise((resolve, reject) => {
    zipFile.on('end', resolve).on('error', reject);
    zipFile.on('entry', (entry: Entry) => {
      const name = path.posix.basename(entry.fileName);
      if (/^[^.].*\.csv$/.test(name)) tables.push({ name, openStream: () => openEntry(entry) });
    });
  });
  return {
    tables,
    getTable(name) {
      const table = tables.find((candidate) => candidate.name === name);
      if (!table) throw new Error(`The archive has no ${name}`);
      return table;
    },
    close: () => zipFile.close(),
  };
}
