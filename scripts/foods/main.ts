import { getCatalogPath } from '../catalog/catalogDirectory';
import { ensureCatalog } from '../catalog/ensureCatalog';
import { runCommand } from '../runCommand';
import { runSubcommand } from './runSubcommand';

runCommand(async () => {
  await ensureCatalog();
  // There are no options, so an argument such as "-1 egg" stays text.
  for await (const line of runSubcommand(getCatalogPath(), process.argv.slice(2)))
    console.log(line);
});
