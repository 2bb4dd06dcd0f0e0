import { extractMeasurements, parseIngredient, type Measurement } from 'parse-ingredient';

import { parseFoodPhrase, type FoodPhrase } from './foodPhrase';
import {
  convertMeasure,
  createMeasure,
  getDimension,
  getMeanQuantity,
  UNIT_OPTIONS,
  type Measure,
} from './measures';
import { normalizeLine } from './normalizeLine';
import { PACKAGE_PATTERN } from './vocabulary';

export interface ParsedLine extends FoodPhrase {
  text: string;
  /** Equivalent readings of the amount, the most exact first. Empty if the line gives none. */
  measures: Measure[];
  /** Whether the text leaves the amount open, as a range or a heaped spoon does. */
  isApproximate: boolean;
  /** Whether the stated weight includes liquid, bone or shell that is not eaten. */
  isGrossWeight: boolean;
}

type TypedAmount = Pick<ParsedLine, 'measures' | 'isApproximate'>;

/** A number that is not a percentage, as in "2% milk". */
const LEADING_QUANTITY_PATTERN = /^(?![\d.]+ ?(%|percent))(\.?\d|[¼-¾⅐-⅞])/i;
const IMPLIED_ONE_PATTERN = /^(small|medium|large|pinch|dash|handful|\w+ of) /i;
const MEASURE_ADJECTIVE_PATTERN =
  /\b(?:(heap\w+|rounded|generous|scant|large|big|small)|level|(?:\w+ly )?packed) (?=cup|tbsp|tsp|t\w+spoon)/i;

const GROSS_WEIGHT_PATTERN =
  /\b((can|tin|jar)s?\b.*\bdrained|bone[ -]in|shell[ -]on|in (the )?shells?|whole (chicken|turkey|duck|fish))\b/i;

export function hasLeadingQuantity(text: string): boolean {
  return LEADING_QUANTITY_PATTERN.test(normalizeLine(text));
}

/** Reads "1 cup plus 2 tbsp" and "1 lb 2 oz" as sums, and "1 cup (120 g)" as equivalents. */
function combineMeasures(first: Measure, second: Measurement, description: string): TypedAmount {
  const secondMeasure = createMeasure(second);
  const textBefore = description.slice(0, second.startIndex);
  const isSum = /^$|(\bplus|\band|\+) $/.test(textBefore);
  const addend = isSum ? convertMeasure(secondMeasure, first.unitName) : null;
  if (addend !== null) {
    return { measures: [{ ...first, quantity: first.quantity + addend }], isApproximate: false };
  }
  if (isSum) return { measures: [first], isApproximate: true };
  const isSecondExact = second.unitType === 'mass' && getDimension(first.unitName) !== 'mass';
  return {
    measures: isSecondExact ? [secondMeasure, first] : [first, secondMeasure],
    isApproximate: false,
  };
}

/** Reads the size in "2 (6 oz) fillets" as that of each, and in "2 fillets (12 oz)" as the total. */
function combineCountAndSize(count: Measure, size: Measurement, description: string): TypedAmount {
  const { quantity, unitName } = createMeasure(size);
  const isTotal = /\btotal\b/i.test(description);
  const precedesName = !/[a-z]/i.test(description.slice(0, size.startIndex));
  const isPerItem =
    !isTotal &&
    (precedesName || /\beach\b/i.test(description) || PACKAGE_PATTERN.test(description));
  return {
    measures: [{ quantity: isPerItem ? count.quantity * quantity : quantity, unitName }],
    isApproximate: !isPerItem && !isTotal && count.quantity !== 1,
  };
}

export function parseLine(text: string): ParsedLine {
  const normalizedText = normalizeLine(text);
  const hasQuantity = LEADING_QUANTITY_PATTERN.test(normalizedText);
  const plainText = normalizedText.replace(MEASURE_ADJECTIVE_PATTERN, '');
  // parse-ingredient recognizes a unit only between a quantity and further text.
  const [ingredient] = parseIngredient(`${hasQuantity ? '' : '1 '}${plainText} ,`, UNIT_OPTIONS);
  const { quantity = null, quantity2 = null, unitOfMeasureID: unitId = null } = ingredient ?? {};

  const isFixedUnit = getDimension(unitId) !== null;
  const isDozen = unitId === 'dozen';
  const unitText = isFixedUnit || isDozen ? '' : (ingredient?.unitOfMeasure ?? '');
  const description = `${unitText} ${ingredient?.description ?? ''}`.trim();
  const measurements = extractMeasurements(description, {
    ...UNIT_OPTIONS,
    measurementUnits: 'convertible',
  });
  const phrase = parseFoodPhrase(
    measurements.reduce((rest, measurement) => rest.replace(measurement.text, ' '), description),
  );

  const first: Measure = {
    quantity: getMeanQuantity(quantity ?? 0, quantity2) * (isDozen ? 12 : 1),
    unitName: isFixedUnit ? unitId : phrase.countUnit,
  };
  const second = measurements.find(({ unitType }) => unitType !== 'length');
  const hasAmount = hasQuantity || isFixedUnit || IMPLIED_ONE_PATTERN.test(normalizedText);
  const combine = isFixedUnit ? combineMeasures : combineCountAndSize;
  const { measures, isApproximate } = second
    ? combine(first, second, description)
    : { measures: hasAmount ? [first] : [], isApproximate: false };

  const isRange = (quantity2 ?? second?.quantity2 ?? null) !== null;
  const isInexactMeasure = MEASURE_ADJECTIVE_PATTERN.exec(normalizedText)?.[1] !== undefined;
  const isGrossWeight =
    getDimension(measures[0]?.unitName ?? null) === 'mass' && GROSS_WEIGHT_PATTERN.test(text);
  return {
    ...phrase,
    text,
    measures,
    isApproximate: isApproximate || isRange || isInexactMeasure || isGrossWeight,
    isGrossWeight,
  };
}
