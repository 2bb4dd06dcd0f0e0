import type { Portion } from '@/domain/food/food';

type PortionTuple = [name: string, size: number, defaultQuantity?: number];

export function encodePortions(portions: readonly Portion[]): string {
  return JSON.stringify(
    portions.map(({ name, size, defaultQuantity }): PortionTuple =>
      defaultQuantity === undefined ? [name, size] : [name, size, defaultQuantity],
    ),
  );
}

export function decodePortions(json: string): Portion[] {
  return (JSON.parse(json) as PortionTuple[]).map(([name, size, defaultQuantity]) =>
    defaultQuantity === undefined ? { name, size } : { name, size, defaultQuantity },
  );
}
