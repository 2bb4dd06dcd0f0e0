import type { RecordOutcome } from '../buildReport';
import { classifySurveyFood } from '../categories/surveyCategories';
import { normalizeText } from '../cleaning/text';
import { readCsvTable, type GetField } from '../files/csvTable';
import { parseAmount } from '../files/parseAmount';
import { openCsvArchive, type CsvArchive } from '../files/zipArchive';
import { listSurveyPortions, type SurveyMeasure } from '../portions/surveyPortions';
import type { SourceFood } from '../sourceFood';
import { mapUsdaNutrients } from './usdaNutrients';

interface SurveyFood {
  name: string;
  foodCode: string;
  categoryNumber: number;
  amounts: Map<number, number | undefined>;
  measures: (SurveyMeasure & { sequenceNumber: number })[];
  aliases: string[];
  ingredientCodes: string[];
}

/** The attribute types "Common Name" and "Additional Description". */
const ALIAS_ATTRIBUTE_TYPES = new Set(['1000', '1001']);
/** Additional descriptions that instruct the survey's coders rather than name the food. */
const CODING_NOTE_PATTERN =
  /\b(NS|NFS)\b|^(all|any|other|not|no|without|with or without|excludes?)\b/;

async function readTables(archive: CsvArchive, record: RecordOutcome): Promise<SurveyFood[]> {
  const foods = new Map<string, SurveyFood>();
  await readCsvTable(
    archive.getTable('survey_fndds_food.csv'),
    ['fdc_id', 'food_code', 'wweia_category_number'],
    record,
    (getField) => {
      foods.set(getField('fdc_id'), {
        name: '',
        foodCode: getField('food_code'),
        categoryNumber: Number(getField('wweia_category_number')),
        amounts: new Map(),
        measures: [],
        aliases: [],
        ingredientCodes: [],
      });
    },
  );

  function joinTable(
    name: string,
    columns: string[],
    onRow: (food: SurveyFood, getField: GetField) => void,
  ): Promise<void> {
    return readCsvTable(archive.getTable(name), ['fdc_id', ...columns], record, (getField) => {
      const food = foods.get(getField('fdc_id'));
      if (food) onRow(food, getField);
    });
  }

  await joinTable('food.csv', ['description'], (food, getField) => {
    food.name = getField('description');
  });
  // Unlike Branded, this table's `nutrient_id` holds the nutrient number.
  await joinTable('food_nutrient.csv', ['nutrient_id', 'amount'], (food, getField) => {
    food.amounts.set(Number(getField('nutrient_id')), parseAmount(getField('amount')));
  });
  await joinTable(
    'food_portion.csv',
    ['seq_num', 'portion_description', 'gram_weight'],
    (food, getField) => {
      food.measures.push({
        sequenceNumber: Number(getField('seq_num')),
        description: getField('portion_description'),
        grams: parseAmount(getField('gram_weight')),
      });
    },
  );
  await joinTable('food_attribute.csv', ['food_attribute_type_id', 'value'], (food, getField) => {
    const alias = normalizeText(getField('value'));
    const isAlias = ALIAS_ATTRIBUTE_TYPES.has(getField('food_attribute_type_id'));
    if (isAlias && alias && !CODING_NOTE_PATTERN.test(alias)) food.aliases.push(alias);
  });
  await joinTable('input_food.csv', ['sr_code'], (food, getField) => {
    food.ingredientCodes.push(getField('sr_code'));
  });
  return [...foods.values()];
}

/** Reads USDA's Food and Nutrient Database for Dietary Studies from its FoodData Central archive. */
export async function* readFnddsFoods(
  archivePath: string,
  record: RecordOutcome,
): AsyncGenerator<SourceFood> {
  const archive = await openCsvArchive(archivePath);
  const foods = await readTables(archive, record).finally(archive.close);
  const recipeCounts = new Map<string, number>();
  for (const code of foods.flatMap((food) => food.ingredientCodes)) {
    recipeCounts.set(code, (recipeCounts.get(code) ?? 0) + 1);
  }

  for (const { name, foodCode, categoryNumber, amounts, measures, aliases } of foods) {
    const nutrients = mapUsdaNutrients((number) => amounts.get(number));
    if (!name || nutrients.kcal === undefined) {
      record('dropped', 'no name or no energy');
      continue;
    }
    const { category, subcategory } = classifySurveyFood(categoryNumber, name);
    const portions = listSurveyPortions(
      measures.sort((left, right) => left.sequenceNumber - right.sequenceNumber),
    );
    yield {
      food: {
        id: `fndds:${foodCode}`,
        source: 'bundled',
        name,
        brand: null,
        category,
        barcode: null,
        basis: '100g',
        nutrients,
        portions,
      },
      sourceName: 'fndds',
      subcategory,
      aliases,
      popularity: (recipeCounts.get(foodCode) ?? 0) + (/\bNFS\b|\bNS as to/.test(name) ? 1 : 0),
    };
  }
}
