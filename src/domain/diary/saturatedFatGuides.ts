import { KCAL_PER_GRAM } from '../units';

export const SATURATED_FAT_GUIDES = ['dietaryGuidelines', 'tlc', 'aha'] as const;
export type SaturatedFatGuide = (typeof SATURATED_FAT_GUIDES)[number];

/** Published upper limits for saturated fat, as a percentage of energy. */
export const SATURATED_FAT_GUIDE_PERCENT: Record<SaturatedFatGuide, number> = {
  dietaryGuidelines: 10,
  tlc: 7,
  aha: 6,
};

export function calculateSaturatedFatLimitG(guide: SaturatedFatGuide, kcal: number): number {
  return (kcal * SATURATED_FAT_GUIDE_PERCENT[guide]) / 100 / KCAL_PER_GRAM.fatG;
}
