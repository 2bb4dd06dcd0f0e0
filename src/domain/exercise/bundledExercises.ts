import { rankByQuery } from '../search/rankByQuery';
import { COMPENDIUM } from './compendium';
import type { Exercise } from './exercise';

/** The everyday activities, most common first. They lead the list and every search. */
// prettier-ignore
const COMMON_CODES = [
  '17190', '17200', '17152', '17165', '12150', '12020', '01014', '01200', '18310', '18240',
  '02054', '02175', '17082', '08245', '02048', '02071', '02105', '02101', '15255', '15675',
];

export interface BundledExercise extends Exercise {
  keywords: string;
  /** The index in `COMMON_CODES`, or its length for any other activity. */
  rank: number;
}

export function listBundledExercises(): BundledExercise[] {
  return COMPENDIUM.flatMap(({ keywords, activities }) =>
    activities.map(([code, met, name]) => {
      const rank = COMMON_CODES.includes(code) ? COMMON_CODES.indexOf(code) : COMMON_CODES.length;
      return { id: `compendium:${code}`, name, met, keywords, rank };
    }),
  );
}

/** Returns the matches for `query`, everyday ones first. An empty `query` matches all. */
export function searchExercises(
  exercises: readonly BundledExercise[],
  query: string,
): BundledExercise[] {
  return rankByQuery(exercises, query, ({ name, keywords }) => `${name} ${keywords}`)
    .map((exercise, index) => ({ exercise, index }))
    .sort((left, right) => left.exercise.rank - right.exercise.rank || left.index - right.index)
    .map(({ exercise }) => exercise);
}
