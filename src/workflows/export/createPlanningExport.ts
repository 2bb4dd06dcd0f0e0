import { listPlanItems } from '@/db/planItems';
import { listRecords } from '@/db/recordQueries';
import { readShoppingList } from '@/db/shoppingList';
import { ALL_DAYS } from '@/domain/days';
import type { PlanItem } from '@/domain/planning/planItem';
import { groupBySection, type ShoppingRow } from '@/domain/planning/shoppingList';
import { isWeighedLine, type FoodLine } from '@/domain/recipes/foodLine';
import type { Recipe } from '@/domain/recipes/recipe';
import type { RecordSummary } from '@/domain/records/recordSummary';
import type { UnitSystem } from '@/domain/units';
import { formatFoodAmount } from '@/locales/formatAmount';
import { formatLineFlag } from '@/locales/formatLines';
import {
  formatShoppingName,
  formatShoppingQuantity,
  getSectionName,
} from '@/locales/formatShopping';
import { i18n } from '@/locales/i18n';
import type { OutgoingFile } from '@/services/files/files';
import type { SqlReader } from '@/sql/connection';

import { BYTE_ORDER_MARK } from '../readFileText';
import { formatItemRows, formatTable, type CsvColumn } from './csvText';

const PLANNING_TABLES = ['recipes', 'planItems', 'shoppingItems'] as const;

export function hasPlanningRecords({ countsByTable }: RecordSummary): boolean {
  return PLANNING_TABLES.some((table) => table in countsByTable);
}

function listRecipeColumns(): CsvColumn<{ recipe: Recipe; line: FoodLine }>[] {
  const headers = i18n.t('csv.columns', { returnObjects: true });
  return [
    { header: headers.recipe, getCell: ({ recipe }) => recipe.name },
    { header: headers.servings, getCell: ({ recipe }) => recipe.servings },
    { header: headers.ingredientLine, getCell: ({ line }) => line.text },
    { header: headers.food, getCell: ({ line }) => ('food' in line ? line.food.name : null) },
    {
      header: headers.amount,
      getCell: ({ line }) => (isWeighedLine(line) ? formatFoodAmount(line) : null),
    },
    { header: headers.note, getCell: ({ line }) => formatLineFlag(line) },
  ];
}

function listPlanColumns(): CsvColumn<PlanItem>[] {
  const headers = i18n.t('csv.columns', { returnObjects: true });
  return [
    // Import needs a "Date" header, so it cannot read these rows as foods that were eaten.
    { header: headers.plannedDate, getCell: ({ date }) => date },
    { header: headers.meal, getCell: ({ meal }) => i18n.t(`common.meals.${meal}`) },
    { header: headers.food, getCell: ({ food }) => food.name },
    { header: headers.brand, getCell: ({ food }) => food.brand },
    { header: headers.amount, getCell: formatFoodAmount },
  ];
}

function listShoppingColumns(unitSystem: UnitSystem): CsvColumn<ShoppingRow>[] {
  const headers = i18n.t('csv.columns', { returnObjects: true });
  return [
    { header: headers.section, getCell: ({ section }) => getSectionName(section) },
    { header: headers.item, getCell: formatShoppingName },
    { header: headers.amount, getCell: (row) => formatShoppingQuantity(row, unitSystem) },
    { header: headers.isChecked, getCell: ({ isChecked }) => i18n.t(`csv.booleans.${isChecked}`) },
  ];
}

function formatItemTable<Item>(title: string, columns: CsvColumn<Item>[], items: Item[]): string[] {
  return formatTable(title, columns, [formatItemRows(columns, items)]);
}

/** Returns the recipes, the whole plan and the shopping list, to which no date range applies. */
export async function createPlanningExport(
  reader: SqlReader,
  unitSystem: UnitSystem,
): Promise<OutgoingFile> {
  const [recipes, planItems, shoppingList] = await Promise.all([
    listRecords(reader, 'recipes'),
    listPlanItems(reader, ALL_DAYS),
    readShoppingList(reader),
  ]);
  const recipeRows = recipes.flatMap((recipe) => recipe.lines.map((line) => ({ recipe, line })));
  const shoppingRows = groupBySection(shoppingList.rows).flatMap(({ rows }) => rows);
  const chunks = [
    BYTE_ORDER_MARK,
    ...formatItemTable(i18n.t('yourData.tables.recipes'), listRecipeColumns(), recipeRows),
    ...formatItemTable(i18n.t('yourData.tables.planItems'), listPlanColumns(), planItems),
    ...formatItemTable(i18n.t('shopping.title'), listShoppingColumns(unitSystem), shoppingRows),
  ];
  return { name: i18n.t('csv.planningFileName'), type: 'csv', chunks };
}
