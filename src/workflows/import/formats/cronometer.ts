import type { Day } from '@/domain/days';
import { hasPartAboveTotal } from '@/domain/health/lipidFigures';
import { LIPID_KEYS, type LipidKey, type LipidResultData } from '@/domain/health/lipidResult';
import { parseNumber } from '@/domain/text/parseNumber';

import { parseHeader, parseUnit } from '../headerText';
import type { Measurement } from '../numberText';
import type { Row, TableContext } from '../row';
import type { RowRecord, TableFormat } from '../tableFormat';
import { createEntryReader, createServing, readName, type EatenFood } from './foodEntries';
import { createPanel, createWeightRecord, LIPID_NAMES } from './measurements';
import { acceptsNutrientUnit, NUTRIENT_COLUMNS, readNutrients } from './nutrients';

/** `200.00 g`, `4.00 medium` or `2.00 x 0.25 Cup`. */
const AMOUNT = /^([\d.,]+)\s+(?:x\s+)?(.+)$/i;
/** The device in `Weight (Apple Health)`, but not the fraction in `Cholesterol (VLDL)`. */
const DEVICE_SUFFIX = /\((?![^()]*(dl|remnant))[^()]*\)$/i;

function readFood(row: Row): EatenFood {
  const amountText = readName(row, 'amount');
  const [, quantityText = '', unitName = amountText] = AMOUNT.exec(amountText) ?? [];
  const serving = createServing(parseNumber(quantityText), unitName);
  return { name: readName(row, 'name'), ...serving, totals: readNutrients(row) };
}

export const CRONOMETER_SERVINGS: TableFormat = {
  kind: 'cronometer',
  columns: { meal: ['Group'], name: ['Food Name'], amount: ['Amount'], ...NUTRIENT_COLUMNS },
  requiredFields: [['name'], ['amount']],
  acceptsUnit: acceptsNutrientUnit,
  createRowReader() {
    const readEntry = createEntryReader(readFood);
    return (row) => [readEntry(row)];
  },
};

function indexMetricsByName(): Map<string, LipidKey | 'weight'> {
  const lipidEntries = LIPID_KEYS.flatMap((key) =>
    LIPID_NAMES[key].map((name) => [parseHeader(name).name, key] as const),
  );
  return new Map<string, LipidKey | 'weight'>([['weight', 'weight'], ...lipidEntries]);
}

function readAmount(row: Row): Measurement {
  const amount = row.readMeasurement('amount') ?? row.skip('emptyCell', 'amount');
  const unitText = row.readText('unit');
  if (!unitText) return amount;
  const unit = parseUnit(unitText) ?? row.skip('unsupportedUnit', 'unit');
  if (amount.unit && amount.unit !== unit) row.skip('unitMismatch', 'amount');
  return { ...amount, unit };
}

/** A row holds one lipid, so the rows of a day are gathered into one panel. */
function createBiometricsReader({ askQuestion }: TableContext): (row: Row) => RowRecord[] {
  const metricsByName = indexMetricsByName();
  const panelsByDay = new Map<Day, LipidResultData>();
  return (row) => {
    const { name } = parseHeader(row.readText('name').replace(DEVICE_SUFFIX, ''));
    const key = metricsByName.get(name) ?? row.skip('unsupportedMetric', 'name');
    const amount = readAmount(row);
    if (key === 'weight') return [createWeightRecord(row, 'amount', amount, askQuestion)];

    const panel = createPanel(row, [{ ...amount, key, field: 'amount' }], (example) =>
      askQuestion('lipidUnit', example),
    );
    const earlierPanel = panelsByDay.get(panel.date);
    if (earlierPanel?.[key] === null) {
      if (hasPartAboveTotal({ ...earlierPanel, [key]: panel[key] })) row.skip('partAboveTotal');
      earlierPanel[key] = panel[key];
      return [];
    }
    panelsByDay.set(panel.date, panel);
    return [{ table: 'lipidResults', data: panel }];
  };
}

export const CRONOMETER_BIOMETRICS: TableFormat = {
  kind: 'cronometer',
  columns: { name: ['Metric'], unit: ['Unit'], amount: ['Amount'] },
  requiredFields: [['name'], ['amount']],
  createRowReader: createBiometricsReader,
};
