/** USDA SR28 food 01123, per 100 g. */
export const EGG = {
  id: 'sr28:01123',
  source: 'bundled',
  name: 'Egg, whole, raw, fresh',
  brand: null,
  category: 'dairyAndEggs',
  barcode: null,
  basis: '100g',
  nutrients: {
    cholesterolMg: 372,
    fatG: 9.51,
    satFatG: 3.126,
    polyFatG: 1.911,
    monoFatG: 3.658,
    kcal: 143,
    proteinG: 12.56,
    carbG: 0.72,
    fiberG: 0,
    sodiumMg: 142,
  },
  portions: [{ name: 'large', size: 50 }],
};

export function createFood(overrides = {}) {
  return {
    id: 'test-food',
    source: 'custom',
    name: 'Test food',
    brand: null,
    category: 'other',
    barcode: null,
    basis: '100g',
    nutrients: {},
    portions: [],
    ...overrides,
  };
}

const ENTRY_DEFAULTS = {
  date: '2027-01-04',
  meal: 'breakfast',
  createdAt: '2027-01-04T08:00:00.000Z',
};

/** Returns entry data for 100 g of a food, so the entry's nutrients equal the food's. */
export function createFoodEntry({ nutrients = {}, ...overrides } = {}) {
  return {
    ...ENTRY_DEFAULTS,
    kind: 'food',
    food: createFood({ nutrients }),
    amount: { quantity: 100, unit: 'g' },
    ...overrides,
  };
}

export function createQuickEntry(quickCholesterolMg, overrides = {}) {
  return { ...ENTRY_DEFAULTS, kind: 'quick', quickCholesterolMg, label: null, ...overrides };
}
