import type { TableFormat } from '../tableFormat';
import { CRONOMETER_BIOMETRICS, CRONOMETER_SERVINGS } from './cronometer';
import { LIPIDARY_DAILY_TOTALS, LIPIDARY_ENTRIES } from './lipidaryDiary';
import { LIPIDARY_EXERCISE, LIPIDARY_NOTES, LIPIDARY_VITALS } from './lipidaryHealth';
import { LOSE_IT_FOODS, LOSE_IT_WEIGHTS } from './loseIt';
import { MY_FITNESS_PAL_MEALS } from './myFitnessPal';
import { DIET_AND_LIPID_SPREADSHEET, LIPID_SPREADSHEET, WEIGHT_SPREADSHEET } from './spreadsheet';

/** A header takes the first format that it matches, so the general ones come last. */
export const TABLE_FORMATS: readonly TableFormat[] = [
  LIPIDARY_ENTRIES,
  LIPIDARY_DAILY_TOTALS,
  LIPIDARY_EXERCISE,
  LIPIDARY_NOTES,
  CRONOMETER_SERVINGS,
  CRONOMETER_BIOMETRICS,
  LOSE_IT_FOODS,
  LOSE_IT_WEIGHTS,
  MY_FITNESS_PAL_MEALS,
  LIPID_SPREADSHEET,
  DIET_AND_LIPID_SPREADSHEET,
  WEIGHT_SPREADSHEET,
  // After the spreadsheets, which may also have columns of vitals.
  LIPIDARY_VITALS,
];

/** For a header below a known table, whose rows must not be read as that table's. */
export const UNKNOWN_FORMAT: TableFormat = {
  kind: 'spreadsheet',
  columns: {},
  requiredFields: [],
  createRowReader: () => (row) => row.skip('unknownTable'),
};
