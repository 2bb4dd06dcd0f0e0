import { readDictionaryWords } from '../../scripts/catalog/readers/dictionary';
import { readSr28Foods } from '../../scripts/catalog/readers/sr28';
import { openTestCatalog } from './catalog';

export async function openStarterCatalog() {
  const sourceFoods = [];
  for await (const sourceFood of readSr28Foods()) sourceFoods.push(sourceFood);
  const catalog = await openTestCatalog(
    sourceFoods.map(({ food, ...rest }) => ({ ...food, ...rest })),
    await readDictionaryWords(),
  );
  return { catalog, foods: sourceFoods.map(({ food }) => food) };
}
