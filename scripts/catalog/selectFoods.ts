import type { BuildReport, RecordOutcome } from './buildReport';
import { MIN_RELEASE_FOOD_COUNT } from './catalogDirectory';
import { hasMandatoryNutrients } from './readers/openFoodFactsNutrients';
import { readSr28Foods } from './readers/sr28';
import type { SourceFood } from './sourceFood';
import { readSourceFile, type SourceFile } from './sources';

const TARGET_FOOD_COUNT = MIN_RELEASE_FOOD_COUNT + 10_000;

/** A candidate is held as JSON, which takes a fraction of the memory of its objects. */
interface Candidate {
  id: string;
  priority: number;
  json: string;
}

/** Among equally scanned products, those with a cholesterol figure come first. */
function getPriority({ popularity, food }: SourceFood): number {
  return popularity + (food.nutrients.cholesterolMg === undefined ? 0 : 0.5);
}

async function* removeDuplicates(
  foods: AsyncIterable<SourceFood>,
  knownIds: Set<string>,
  record: RecordOutcome,
): AsyncGenerator<SourceFood> {
  for await (const sourceFood of foods) {
    if (knownIds.has(sourceFood.food.id)) {
      record('dropped', 'already in the catalogue');
    } else {
      knownIds.add(sourceFood.food.id);
      yield sourceFood;
    }
  }
}

/** Selects the `count` most scanned complete products, holding at most 1.25 times that many. */
async function* selectMostScanned(
  products: AsyncIterable<SourceFood>,
  count: number,
  knownIds: Set<string>,
  record: RecordOutcome,
): AsyncGenerator<SourceFood> {
  const candidates: Candidate[] = [];

  function dropProduct(id: string, reason: string): void {
    knownIds.delete(id);
    record('dropped', reason);
  }

  function dropSurplus(): void {
    candidates.sort((left, right) => right.priority - left.priority);
    for (const { id } of candidates.splice(count)) dropProduct(id, 'not among the most scanned');
  }

  for await (const product of products) {
    const { id, brand, nutrients } = product.food;
    if (brand === null || !hasMandatoryNutrients(nutrients)) {
      dropProduct(id, 'no brand or incomplete label');
      continue;
    }
    candidates.push({ id, priority: getPriority(product), json: JSON.stringify(product) });
    if (candidates.length > 1.25 * count) dropSurplus();
  }
  dropSurplus();
  for (const { json } of candidates) yield JSON.parse(json) as SourceFood;
}

/**
 * Yields each food of a catalogue once: all of SR28 and of `files`, except that Open Food Facts
 * only fills the catalogue up to `targetFoodCount`.
 */
export async function* selectCatalogFoods(
  files: readonly SourceFile[],
  report: BuildReport,
  targetFoodCount = TARGET_FOOD_COUNT,
): AsyncGenerator<SourceFood> {
  const knownIds = new Set<string>();
  yield* removeDuplicates(readSr28Foods(), knownIds, report.createRecorder('sr28'));
  for (const file of files) {
    const record = report.createRecorder(file.source.name);
    const foods = removeDuplicates(readSourceFile(file, report), knownIds, record);
    yield* file.source.name === 'openFoodFacts'
      ? selectMostScanned(foods, Math.max(targetFoodCount - knownIds.size, 0), knownIds, record)
      : foods;
  }
}
