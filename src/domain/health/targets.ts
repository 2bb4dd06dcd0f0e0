import { z } from 'zod';

import { LIPID_FIGURE_KEYS } from './lipidResult';

export const HEALTH_TARGET_KEYS = [...LIPID_FIGURE_KEYS, 'weightKg'] as const;
export type HealthTargetKey = (typeof HEALTH_TARGET_KEYS)[number];

/** A personal target. The record id is a `HealthTargetKey`, which names the unit of `value`. */
export const healthTargetSchema = z.object({ value: z.number().positive() });

export type HealthTargets = Partial<Record<HealthTargetKey, number>>;

export interface HealthTargetEdit {
  key: HealthTargetKey;
  /** null removes the target. */
  value: number | null;
}

export function assembleHealthTargets(
  records: readonly { id: string; value: number }[],
): HealthTargets {
  return Object.fromEntries(records.map(({ id, value }) => [id, value]));
}
