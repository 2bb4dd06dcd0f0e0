import { convertUnit, unitsOfMeasure, type Measurement } from 'parse-ingredient';

/** A typed amount, before it is applied to a food. */
export interface Measure {
  quantity: number;
  /** A parse-ingredient unit id or a key of `COUNT_UNITS`; null for a count of whole items. */
  unitName: string | null;
}

/** In a food line these are parts of names ("M&M's", "in oil", "pig's feet"), not lengths. */
export const UNIT_OPTIONS = { ignoreUOMs: ['m', 'in', 'foot', 'feet'], round: false } as const;

/** Returns null for a unit without a fixed size, such as `slice` or `pinch`. */
export function getDimension(unitName: string | null): string | null {
  const unit = unitName === null ? undefined : unitsOfMeasure[unitName];
  return unit?.conversionFactor === undefined ? null : (unit.type ?? null);
}

/** A range such as "2-3" gives its midpoint. */
export function getMeanQuantity(quantity: number, rangeEnd: number | null): number {
  return (quantity + (rangeEnd ?? quantity)) / 2;
}

export function createMeasure({ quantity, quantity2, unitOfMeasureID }: Measurement): Measure {
  return { quantity: getMeanQuantity(quantity, quantity2), unitName: unitOfMeasureID };
}

/** Returns `measure` in `unitName`, or null if the units have different dimensions. */
export function convertMeasure(measure: Measure, unitName: string | null): number | null {
  if (measure.unitName === null || unitName === null) return null;
  return convertUnit(measure.quantity, measure.unitName, unitName);
}
