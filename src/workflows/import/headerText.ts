/** Each spelling, after `splitIntoWords`, and the unit that it names. */
// prettier-ignore
const UNITS_BY_SPELLING = {
  'mg dl': 'mgDl', mgdl: 'mgDl', 'mmol l': 'mmolL', mmoll: 'mmolL', mmol: 'mmolL',
  'mmol mol': 'mmolMol', 'nmol l': 'nmolL', 'g l': 'gL',
  g: 'g', mg: 'mg', mcg: 'mcg', μg: 'mcg', ug: 'mcg', iu: 'iu', kcal: 'kcal', kj: 'kj', ml: 'ml',
  kg: 'kg', kgs: 'kg', kilos: 'kg', kilograms: 'kg', lb: 'lb', lbs: 'lb', pounds: 'lb',
  st: 'stone', stone: 'stone', stones: 'stone',
  '%': 'percent', mmhg: 'mmHg', bpm: 'bpm', cm: 'cm', in: 'in', min: 'min',
} as const;

export type Unit = (typeof UNITS_BY_SPELLING)[keyof typeof UNITS_BY_SPELLING];

export interface Header {
  /** Lower case, without the unit, spaces or punctuation: `LDL-C (mg/dL)` gives `ldlc`. */
  name: string;
  unit: Unit | null;
}

const MAX_UNIT_WORD_COUNT = 2;

/** NFKC maps the micro sign to the Greek mu. */
function splitIntoWords(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/%|[a-z0-9\u00c0-\u1fff\ufffd]+/g) ?? []
  );
}

export function parseUnit(text: string): Unit | null {
  const spelling = splitIntoWords(text).join(' ');
  const units: Record<string, Unit> = UNITS_BY_SPELLING;
  return Object.hasOwn(units, spelling) ? (units[spelling] ?? null) : null;
}

/** An unknown unit stays in `name`, so that the column matches nothing rather than being misread. */
export function parseHeader(text: string): Header {
  const words = splitIntoWords(text);
  for (let wordCount = MAX_UNIT_WORD_COUNT; wordCount > 0; wordCount -= 1) {
    const unit = parseUnit(words.slice(-wordCount).join(' '));
    if (unit === null) continue;
    const nameWords = words.slice(0, -wordCount);
    if (nameWords.at(-1) === 'in') nameWords.pop();
    return { name: nameWords.join('') || unit, unit };
  }
  return { name: words.join(''), unit: null };
}
