import { NUTRIENT_KEYS, NUTRIENTS, type NutrientKey, type NutrientUnit } from '../nutrients';
import { SEXES, type Sex } from '../profile';

/** The first age of each band, in whole years. The last band has no upper bound. */
export const AGE_BAND_STARTS = [9, 14, 19, 31, 51, 71];

/** Daily amounts in the nutrient's unit, one per age band. */
interface NutrientReference extends Record<Sex, readonly number[]> {
  kind: 'RDA' | 'AI';
}

/**
 * The National Academies' Dietary Reference Intakes (2019, doi:10.17226/25353, Appendix J).
 * Pregnancy and lactation are not covered.
 */
// prettier-ignore
const REFERENCE_INTAKE_TABLE: Partial<Record<NutrientKey, NutrientReference>> = {
  vitaminAMcg: { kind: 'RDA', female: [600, 700, 700, 700, 700, 700], male: [600, 900, 900, 900, 900, 900] },
  vitaminCMg: { kind: 'RDA', female: [45, 65, 75, 75, 75, 75], male: [45, 75, 90, 90, 90, 90] },
  vitaminDMcg: { kind: 'RDA', female: [15, 15, 15, 15, 15, 20], male: [15, 15, 15, 15, 15, 20] },
  vitaminEMg: { kind: 'RDA', female: [11, 15, 15, 15, 15, 15], male: [11, 15, 15, 15, 15, 15] },
  vitaminKMcg: { kind: 'AI', female: [60, 75, 90, 90, 90, 90], male: [60, 75, 120, 120, 120, 120] },
  thiaminMg: { kind: 'RDA', female: [0.9, 1, 1.1, 1.1, 1.1, 1.1], male: [0.9, 1.2, 1.2, 1.2, 1.2, 1.2] },
  riboflavinMg: { kind: 'RDA', female: [0.9, 1, 1.1, 1.1, 1.1, 1.1], male: [0.9, 1.3, 1.3, 1.3, 1.3, 1.3] },
  niacinMg: { kind: 'RDA', female: [12, 14, 14, 14, 14, 14], male: [12, 16, 16, 16, 16, 16] },
  vitaminB6Mg: { kind: 'RDA', female: [1, 1.2, 1.3, 1.3, 1.5, 1.5], male: [1, 1.3, 1.3, 1.3, 1.7, 1.7] },
  folateMcg: { kind: 'RDA', female: [300, 400, 400, 400, 400, 400], male: [300, 400, 400, 400, 400, 400] },
  vitaminB12Mcg: { kind: 'RDA', female: [1.8, 2.4, 2.4, 2.4, 2.4, 2.4], male: [1.8, 2.4, 2.4, 2.4, 2.4, 2.4] },
  pantothenicAcidMg: { kind: 'AI', female: [4, 5, 5, 5, 5, 5], male: [4, 5, 5, 5, 5, 5] },
  cholineMg: { kind: 'AI', female: [375, 400, 425, 425, 425, 425], male: [375, 550, 550, 550, 550, 550] },
  calciumMg: { kind: 'RDA', female: [1300, 1300, 1000, 1000, 1200, 1200], male: [1300, 1300, 1000, 1000, 1000, 1200] },
  copperMg: { kind: 'RDA', female: [0.7, 0.89, 0.9, 0.9, 0.9, 0.9], male: [0.7, 0.89, 0.9, 0.9, 0.9, 0.9] },
  ironMg: { kind: 'RDA', female: [8, 15, 18, 18, 8, 8], male: [8, 11, 8, 8, 8, 8] },
  magnesiumMg: { kind: 'RDA', female: [240, 360, 310, 320, 320, 320], male: [240, 410, 400, 420, 420, 420] },
  manganeseMg: { kind: 'AI', female: [1.6, 1.6, 1.8, 1.8, 1.8, 1.8], male: [1.9, 2.2, 2.3, 2.3, 2.3, 2.3] },
  phosphorusMg: { kind: 'RDA', female: [1250, 1250, 700, 700, 700, 700], male: [1250, 1250, 700, 700, 700, 700] },
  seleniumMcg: { kind: 'RDA', female: [40, 55, 55, 55, 55, 55], male: [40, 55, 55, 55, 55, 55] },
  zincMg: { kind: 'RDA', female: [8, 9, 8, 8, 8, 8], male: [8, 11, 11, 11, 11, 11] },
  potassiumMg: { kind: 'AI', female: [2300, 2300, 2600, 2600, 2600, 2600], male: [2500, 3000, 3400, 3400, 3400, 3400] },
  sodiumMg: { kind: 'AI', female: [1200, 1500, 1500, 1500, 1500, 1500], male: [1200, 1500, 1500, 1500, 1500, 1500] },
  carbG: { kind: 'RDA', female: [130, 130, 130, 130, 130, 130], male: [130, 130, 130, 130, 130, 130] },
  fiberG: { kind: 'AI', female: [26, 26, 25, 25, 21, 21], male: [31, 38, 38, 38, 30, 30] },
  proteinG: { kind: 'RDA', female: [34, 46, 46, 46, 46, 46], male: [34, 52, 56, 56, 56, 56] },
};

export interface ReferenceIntakeRow extends Pick<NutrientReference, 'kind'> {
  nutrientKey: NutrientKey;
  sex: Sex;
  /** An index into `AGE_BAND_STARTS`. */
  ageBand: number;
  amount: number;
  unit: NutrientUnit;
}

export function listReferenceIntakeRows(): ReferenceIntakeRow[] {
  return NUTRIENT_KEYS.flatMap((nutrientKey) => {
    const reference = REFERENCE_INTAKE_TABLE[nutrientKey];
    if (!reference) return [];
    const { kind } = reference;
    const { unit } = NUTRIENTS[nutrientKey];
    return SEXES.flatMap((sex) =>
      reference[sex].map((amount, ageBand) => ({ nutrientKey, sex, ageBand, kind, amount, unit })),
    );
  });
}
