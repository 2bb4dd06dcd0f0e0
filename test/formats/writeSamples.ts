// Writes a sample of each stored format with the current code. A released sample is never rewritten.
// Usage: DATABASE_URL=… npx tsx test/formats/writeSamples.ts VERSION (needs pg_dump)
import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';

import { createBackupText, createExportText, getSamplePath } from '../support/dataFiles';
import { runCommand } from '../../scripts/runCommand';
import { createTemporaryDatabase } from '../../scripts/server/temporaryDatabase';
import { createTestBackend } from '../support/backend';
import { populateDevice, populateServer } from './sampleContent';

/** Comments, psql commands and session settings, which depend on the version of pg_dump. */
const DUMP_PREAMBLE_LINE = /^((--|\\|SET |SELECT pg_catalog\.set_config).*)?\n/gm;

function dumpServerDatabase(url) {
  const options = ['--inserts', '--no-owner', '--no-privileges'];
  return execFileSync('pg_dump', [...options, url], { encoding: 'utf8' }).replace(
    DUMP_PREAMBLE_LINE,
    '',
  );
}

runCommand(async () => {
  const version = process.argv[2];
  if (!/^\d+$/.test(version ?? '')) throw new Error('Usage: writeSamples.ts VERSION');

  const serverDatabase = await createTemporaryDatabase();
  const backend = await createTestBackend({ databaseUrl: serverDatabase.url });
  try {
    const database = await populateDevice(await populateServer(backend));
    const devicePath = getSamplePath(`device-v${version}.db`);
    if (!existsSync(devicePath)) {
      await database.runExclusive((connection) =>
        connection.runStatement('VACUUM INTO ?', [devicePath]),
      );
    }
    const textsByName = {
      [`server-v${version}.sql`]: dumpServerDatabase(serverDatabase.url),
      [`backup-v${version}.jsonl`]: await createBackupText(database),
      [`export-v${version}.csv`]: await createExportText(database),
    };
    for (const [name, text] of Object.entries(textsByName)) {
      if (!existsSync(getSamplePath(name))) writeFileSync(getSamplePath(name), text);
    }
  } finally {
    await backend.app.close();
    await serverDatabase.drop();
  }

  // The settings store imports React Native, so it runs under Jest.
  execFileSync('npx', ['jest', 'settingsFormat', '--selectProjects', 'ios'], {
    env: { ...process.env, NEW_SETTINGS_SAMPLE: `settings-v${version}.json` },
    stdio: 'inherit',
  });
});
