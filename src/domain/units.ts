export const UNIT_SYSTEMS = ['us', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const GRAMS_PER_OUNCE = 28.349523125;
export const MILLILITERS_PER_FLUID_OUNCE = 29.5735295625;
export const POUNDS_PER_KILOGRAM = 2.20462;
export const POUNDS_PER_STONE = 14;
export const KILOJOULES_PER_KCAL = 4.184;
/** Regulation (EU) 1169/2011 defines salt as sodium × 2.5. */
export const SODIUM_MG_PER_SALT_G = 400;

export const KCAL_PER_GRAM = { carbG: 4, proteinG: 4, fatG: 9 } as const;
