const DATE = '2026-06-01';
const CREATED_AT = '2026-06-01T08:00:00.000Z';

export function createPanel(overrides = {}) {
  return {
    date: DATE,
    totalMgDl: null,
    ldlMgDl: null,
    hdlMgDl: null,
    trigMgDl: null,
    enteredUnit: 'mgDl',
    isFasting: null,
    note: null,
    ...overrides,
  };
}

export function createWeighIn(overrides = {}) {
  return { date: DATE, kg: 80, createdAt: CREATED_AT, ...overrides };
}

export function createMedicine(overrides = {}) {
  return {
    kind: 'medicine',
    name: 'Atorvastatin',
    dose: '20 mg',
    startDate: DATE,
    stopDate: null,
    ...overrides,
  };
}

export function createVitalReading(vital, value, unit, overrides = {}) {
  return { vital, value, unit, diastolic: null, date: DATE, createdAt: CREATED_AT, ...overrides };
}

/** 30 minutes of brisk walking at 80 kg. */
export function createExerciseEntry(overrides = {}) {
  return {
    source: 'manual',
    date: DATE,
    exerciseId: 'compendium:17200',
    name: 'Walking, brisk',
    met: 4.8,
    minutes: 30,
    kcal: 192,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Turns `{ table: [data] }` into changes whose ids are `table-0`, `table-1` and so on. */
export function createChanges(recordsByTable) {
  return Object.entries(recordsByTable).flatMap(([table, records]) =>
    records.map((data, index) => ({ table, id: `${table}-${index}`, data })),
  );
}
