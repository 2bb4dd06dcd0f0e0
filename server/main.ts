import path from 'node:path';

import { readConfig } from './config';
import { parseOperatorCommand } from './operatorCommands';
import { startServer } from './serve';
import { openPostgresStore } from './store/postgres/postgresStore';

/** Relative to the bundle, `dist/server/main.js`. */
const WEB_DIRECTORY = path.join(__dirname, '../web');

async function main(commandArguments: readonly string[]): Promise<void> {
  if (commandArguments.length === 0) return startServer(readConfig(process.env), WEB_DIRECTORY);

  const runOperatorCommand = parseOperatorCommand(commandArguments);
  const store = await openPostgresStore(readConfig(process.env).DATABASE_URL);
  console.log(await runOperatorCommand(store));
  await store.close();
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  // Open database connections would keep the process alive.
  process.exit(1);
});
