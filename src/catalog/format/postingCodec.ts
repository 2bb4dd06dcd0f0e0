/**
 * A posting records that a term occurs in a food. It is three ASCII characters (codes 1 to 127):
 * two for the food's offset within its block and one for the term's role and weight. Posting lists
 * are TEXT, so SQLite can concatenate them and they need no hexadecimal expansion.
 */
const RADIX = 127;
const POSTING_LENGTH = 3;
export const FOODS_PER_BLOCK = RADIX * RADIX;

/**
 * - `head`: the noun that says what the food is, such as `milk` in "Milk, chocolate".
 * - `modifier`: any other word of the name.
 * - `alias`: a word of another name for the food.
 * - `incidental`: a word that the food is not an instance of, such as `salt` in "without salt".
 * - `brand`: a word of the brand or chain.
 */
const TERM_ROLES = ['head', 'modifier', 'alias', 'incidental', 'brand'] as const;
export type TermRole = (typeof TERM_ROLES)[number];

const WEIGHT_LEVEL_COUNT = Math.floor(RADIX / TERM_ROLES.length);

export interface TermUsage {
  role: TermRole;
  /** The fraction of the name (or of the brand) that the term accounts for, from 0 to 1. */
  weight: number;
}

export type Term = [stem: string, usage: TermUsage];

/** Every representable usage, indexed by usage code. */
export const TERM_USAGES: readonly TermUsage[] = TERM_ROLES.flatMap((role) =>
  Array.from({ length: WEIGHT_LEVEL_COUNT }, (_, level) => ({
    role,
    weight: level / (WEIGHT_LEVEL_COUNT - 1),
  })),
);

export function encodePosting(foodOffset: number, { role, weight }: TermUsage): string {
  const level = Math.round(Math.min(weight, 1) * (WEIGHT_LEVEL_COUNT - 1));
  const usageCode = TERM_ROLES.indexOf(role) * WEIGHT_LEVEL_COUNT + level;
  return String.fromCharCode(
    Math.floor(foodOffset / RADIX) + 1,
    (foodOffset % RADIX) + 1,
    usageCode + 1,
  );
}

/** Calls `visit` for each posting, except those whose food offset has a 0 in `filter`. */
export function visitPostings(
  postings: string,
  filter: ArrayLike<number> | undefined,
  visit: (foodOffset: number, usageCode: number) => void,
): void {
  for (let index = 0; index < postings.length; index += POSTING_LENGTH) {
    const foodOffset =
      (postings.charCodeAt(index) - 1) * RADIX + postings.charCodeAt(index + 1) - 1;
    if (!filter || filter[foodOffset] !== 0) visit(foodOffset, postings.charCodeAt(index + 2) - 1);
  }
}
