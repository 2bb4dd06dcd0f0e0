import type { Catalog } from '@/catalog/catalog';
import type { Food } from '@/domain/food/food';
import { getLineGrams } from '@/domain/recipes/foodLine';
import { roundToDecimals } from '@/domain/text/formatNumber';
import { createCatalogSources } from '@/workflows/lines/lineSources';
import { hasLeadingQuantity } from '@/workflows/lines/parsing/parseLine';
import { readLines } from '@/workflows/lines/readLines';

/** `food` is null for a line that was not matched, and `grams` for one that was not weighed. */
interface PrintedLine {
  food: Food | null;
  grams: number | null;
}

/** Reads `text` as Recipe Builder does, or as a typed meal if it has several foods and an amount. */
export async function readLineArgument(catalog: Catalog, text: string): Promise<PrintedLine[]> {
  const sources = createCatalogSources(catalog);
  const recipeLines = await readLines(sources, text, 'recipe');
  const isMeal =
    recipeLines.length > 1 &&
    recipeLines.some((line) => hasLeadingQuantity(line.text)) &&
    !text.includes('\n');
  const lines = isMeal ? await readLines(sources, text, 'meal') : recipeLines;
  return lines
    .filter(({ status }) => status !== 'heading')
    .map((line) => {
      const grams = getLineGrams(line);
      return { food: 'food' in line ? line.food : null, grams: grams && roundToDecimals(grams, 2) };
    });
}
