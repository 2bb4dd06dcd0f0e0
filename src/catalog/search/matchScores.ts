import { TERM_USAGES, type TermUsage } from '../format/postingCodec';

/** A food's score is its static score (0 to 255) plus one match score per query word. */
export const MATCH_SCORES = {
  /** Shared among the words of a name by their weights. */
  wholeName: 70,
  /** Shared among the words of a brand. It outweighs the static advantage of generic foods. */
  wholeBrand: 240,
  matchingHead: 25,
  alias: -35,
  incidental: -130,
  /** The final word is often incomplete; an earlier one seldom is. */
  finalPrefix: -45,
  earlierPrefix: -110,
  correction: -30,
  absentDescriptor: -40,
  /** Added once. It lifts a product above the generic foods that only mention its words. */
  productName: 50,
};

/** Match scores by usage code. */
type ScoreTables = Record<'wholeWord' | 'prefix', number[]>;

function scoreUsage({ role, weight }: TermUsage, isQueryHead: boolean): number {
  const nameScore = MATCH_SCORES.wholeName * weight;
  switch (role) {
    case 'head':
      return nameScore + (isQueryHead ? MATCH_SCORES.matchingHead : 0);
    case 'modifier':
      return nameScore;
    case 'brand':
      return MATCH_SCORES.wholeBrand * weight;
    default:
      return nameScore + MATCH_SCORES[role];
  }
}

/** A prefix of a brand ("chic") is weak evidence that the brand is meant, so it scores as a name. */
function scorePrefixUsage(usage: TermUsage, isQueryHead: boolean): number {
  return scoreUsage(usage.role === 'brand' ? { ...usage, role: 'modifier' } : usage, isQueryHead);
}

function createScoreTables(isQueryHead: boolean): ScoreTables {
  return {
    wholeWord: TERM_USAGES.map((usage) => Math.round(scoreUsage(usage, isQueryHead))),
    prefix: TERM_USAGES.map((usage) => Math.round(scorePrefixUsage(usage, isQueryHead))),
  };
}

const HEAD_SCORE_TABLES = createScoreTables(true);
const MODIFIER_SCORE_TABLES = createScoreTables(false);

export function getScoreTables(isQueryHead: boolean): ScoreTables {
  return isQueryHead ? HEAD_SCORE_TABLES : MODIFIER_SCORE_TABLES;
}
