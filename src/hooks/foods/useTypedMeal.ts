import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { FoodLine } from '@/domain/recipes/foodLine';
import { loadLineSources } from '@/workflows/lines/lineSources';
import { isPossibleMeal, readTypedMeal } from '@/workflows/lines/typedMeal';

import { useFoodQuery } from './useFoodQuery';

/** Waits for a pause in typing, so that reading a meal does not delay the search. */
const DEBOUNCE_MS = 200;

export interface TypedMeal {
  lines: FoodLine[];
  /** Whether `lines` are still those of an earlier text. */
  isOutdated: boolean;
  replaceLine(index: number, line: FoodLine): void;
}

/** Returns the foods that the search field's `text` lists, or null for an ordinary search. */
export function useTypedMeal(text: string): TypedMeal | null {
  const mealText = text.trim();
  const [debouncedText] = useDebounce(mealText, DEBOUNCE_MS);
  const [editedLines, setEditedLines] = useState<Record<number, FoodLine>>({});
  const { data } = useFoodQuery(
    ['typedMeal', debouncedText],
    ['foods', 'lineCorrections'],
    async (sources) => ({
      text: debouncedText,
      lines:
        debouncedText && isPossibleMeal(debouncedText)
          ? await readTypedMeal(await loadLineSources(sources), debouncedText)
          : [],
    }),
  );
  if (!data?.lines.length || !isPossibleMeal(mealText)) return null;

  return {
    // An edit lasts for as long as the words that it corrects.
    lines: data.lines.map((line, index) =>
      editedLines[index]?.text === line.text ? editedLines[index] : line,
    ),
    isOutdated: data.text !== mealText,
    replaceLine: (index, line) => setEditedLines((lines) => ({ ...lines, [index]: line })),
  };
}
