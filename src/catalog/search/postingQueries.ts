import type { SqlReader } from '@/sql/connection';

/** An inclusive range of index terms, and the score of a posting for each usage code. */
export interface TermRange {
  firstTerm: string;
  lastTerm: string;
  scoresByUsage: readonly number[];
}

/** A food satisfies a clause if it has a term in any of the clause's ranges. */
export type Clause = readonly TermRange[];

export interface PostingList {
  postings: string;
  scoresByUsage: readonly number[];
}

export interface BlockPostings {
  block: number;
  listsByClause: PostingList[][];
}

type BlockRow = { block: number } & Record<`postings_${number}_${number}`, string | null>;

const TERMS_IN_RANGE = 'FROM catalog_terms WHERE block = blocks.number AND term BETWEEN ? AND ?';

/**
 * Reads, in one query, the postings of the first `blockLimit` blocks from `firstBlock` on that
 * have a term for every clause. Other blocks cannot contain a match and are skipped inside SQLite.
 */
export async function selectPostings(
  reader: SqlReader,
  clauses: readonly Clause[],
  firstBlock: number,
  blockLimit: number,
): Promise<BlockPostings[]> {
  const columns = clauses.flatMap((clause, clauseIndex) =>
    clause.map(
      (_, rangeIndex) =>
        `(SELECT group_concat(postings, '') ${TERMS_IN_RANGE}) AS postings_${clauseIndex}_${rangeIndex}`,
    ),
  );
  const conditions = clauses.map(
    (clause) => `(${clause.map(() => `EXISTS (SELECT 1 ${TERMS_IN_RANGE})`).join(' OR ')})`,
  );
  const bounds = clauses.flat().flatMap(({ firstTerm, lastTerm }) => [firstTerm, lastTerm]);
  const rows = await reader.selectRows<BlockRow>(
    `SELECT number AS block, ${columns.join(', ')} FROM catalog_blocks AS blocks
     WHERE ${conditions.join(' AND ')} AND number >= ? ORDER BY number LIMIT ${blockLimit}`,
    [...bounds, ...bounds, firstBlock],
  );
  return rows.map((row) => ({
    block: row.block,
    listsByClause: clauses.map((clause, clauseIndex) =>
      clause.map(({ scoresByUsage }, rangeIndex) => ({
        postings: row[`postings_${clauseIndex}_${rangeIndex}`] ?? '',
        scoresByUsage,
      })),
    ),
  }));
}
