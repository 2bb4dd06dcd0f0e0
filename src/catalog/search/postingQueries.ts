import type { SqlReader } from '@/sql/connection';

/** An inclusive range of index terms. A posting scores `baseScore + usageScores[usage code]`. */
export interface TermRange {
  firstTerm: string;
  lastTerm: string;
  baseScore: number;
  usageScores: readonly number[];
}

/** A food satisfies a clause if it has a term in any of the clause's ranges. */
export interface Clause {
  ranges: readonly TermRange[];
  /** The score of a food that does not satisfy the clause; null excludes such a food. */
  absentScore: number | null;
}

/** A clause with the concatenated postings of each of its ranges in one block. */
export interface ClausePostings {
  clause: Clause;
  postingsByRange: string[];
}

interface BlockPostings {
  block: number;
  clausePostings: ClausePostings[];
}

type BlockRow = { block: number } & Record<`postings_${number}_${number}`, string | null>;

const TERMS_IN_RANGE = 'FROM catalog_terms WHERE block = blocks.number AND term BETWEEN ? AND ?';

/** Returns a string that sorts after every term that starts with `prefix`. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\uffff`;
}

function listBounds(clauses: readonly Clause[]): string[] {
  return clauses.flatMap(({ ranges }) =>
    ranges.flatMap((range) => [range.firstTerm, range.lastTerm]),
  );
}

/**
 * Reads, in one query, the postings of the first `blockLimit` blocks from `firstBlock` on that have
 * a term for every required clause. Other blocks cannot contain a match, so SQLite skips them.
 */
export async function selectPostings(
  reader: SqlReader,
  clauses: readonly Clause[],
  firstBlock: number,
  blockLimit: number,
): Promise<BlockPostings[]> {
  const columns = clauses.flatMap(({ ranges }, clauseIndex) =>
    ranges.map(
      (_, rangeIndex) =>
        `(SELECT group_concat(postings, '') ${TERMS_IN_RANGE}) AS postings_${clauseIndex}_${rangeIndex}`,
    ),
  );
  const requiredClauses = clauses.filter(({ absentScore }) => absentScore === null);
  const conditions = requiredClauses.map(
    ({ ranges }) => `(${ranges.map(() => `EXISTS (SELECT 1 ${TERMS_IN_RANGE})`).join(' OR ')})`,
  );
  const rows = await reader.selectRows<BlockRow>(
    `SELECT number AS block, ${columns.join(', ')} FROM catalog_blocks AS blocks
     WHERE ${conditions.join(' AND ')} AND number >= ? ORDER BY number LIMIT ${blockLimit}`,
    [...listBounds(clauses), ...listBounds(requiredClauses), firstBlock],
  );
  return rows.map((row) => ({
    block: row.block,
    clausePostings: clauses.map((clause, clauseIndex) => ({
      clause,
      postingsByRange: clause.ranges.map(
        (_, rangeIndex) => row[`postings_${clauseIndex}_${rangeIndex}`] ?? '',
      ),
    })),
  }));
}
