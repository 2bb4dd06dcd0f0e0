import { openCatalog } from '@/catalog/openCatalog';

import { openNodeConnection } from '../sqlite/nodeConnection';
import { SUBCOMMANDS } from './subcommands';

function formatUsage(): string {
  const lines = Object.entries(SUBCOMMANDS).map(
    ([name, { argumentName }]) =>
      `  npm run -s foods -- ${name}${argumentName ? ` ${argumentName}...` : ''}`,
  );
  return ['Usage:', ...lines].join('\n');
}

/** Yields one line of JSON per argument of the subcommand that `commandLine` names. */
export async function* runSubcommand(
  catalogPath: string,
  commandLine: readonly string[],
): AsyncGenerator<string> {
  const [name = '', ...args] = commandLine;
  const subcommand = Object.hasOwn(SUBCOMMANDS, name) ? SUBCOMMANDS[name] : undefined;
  if (!subcommand) throw new Error(`Unknown subcommand "${name}".\n${formatUsage()}`);
  const takesArguments = subcommand.argumentName !== null;
  if (takesArguments ? args.length === 0 : args.length > 0) {
    throw new Error(`Wrong number of arguments for "${name}".\n${formatUsage()}`);
  }

  const connection = openNodeConnection(catalogPath, { readonly: true });
  try {
    const context = { catalog: await openCatalog(connection), catalogPath };
    for (const argument of takesArguments ? args : ['']) {
      yield JSON.stringify(await subcommand.run(context, argument));
    }
  } finally {
    await connection.close();
  }
}
