import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isWeighedLine, type FoodLine } from '@/domain/recipes/foodLine';
import { MAX_RECIPE_LINE_COUNT } from '@/domain/recipes/recipe';
import { useOpenLineEditor } from '@/hooks/planning/useLineEditor';
import { useReadIngredients } from '@/hooks/planning/useRecipes';
import { showToast } from '@/hooks/ui/useToast';
import { listTextLines } from '@/workflows/lines/readLines';

const NO_LINES: FoodLine[] = [];

export interface IngredientActions {
  editLine(line: FoodLine): void;
  removeLine(line: FoodLine): void;
}

interface Ingredients extends IngredientActions {
  lines: FoodLine[];
  isChanged: boolean;
  /** What has been typed and not yet read into `lines`. */
  text: string;
  isReading: boolean;
  error: string | undefined;
  setText(text: string): void;
  addTypedLines(): Promise<void>;
  /** Call on submit. Returns false and sets `error` if `lines` cannot make a food. */
  validateLines(): boolean;
}

export function useIngredients(initialLines = NO_LINES): Ingredients {
  const { t } = useTranslation();
  const readIngredients = useReadIngredients();
  const openLineEditor = useOpenLineEditor();
  const [lines, setLines] = useState(initialLines);
  const [text, setText] = useState('');
  const [isReading, setIsReading] = useState(false);
  const [error, setError] = useState<string>();

  function validateLineCount(addedCount: number): boolean {
    const isValid = lines.length + addedCount <= MAX_RECIPE_LINE_COUNT;
    setError(
      isValid ? undefined : t('recipes.ingredients.tooMany', { maxCount: MAX_RECIPE_LINE_COUNT }),
    );
    return isValid;
  }

  async function addTypedLines(): Promise<void> {
    if (!validateLineCount(listTextLines(text).length)) return;
    setIsReading(true);
    try {
      const addedLines = await readIngredients(text);
      // One line of text can name several foods.
      if (!validateLineCount(addedLines.length)) return;
      setLines((current) => [...current, ...addedLines]);
      setText('');
      Keyboard.dismiss();
    } catch {
      setError(t('recipes.ingredients.readFailed'));
    } finally {
      setIsReading(false);
    }
  }

  function editLine(line: FoodLine): void {
    const onChange = (edited: FoodLine): void =>
      setLines((current) => current.map((other) => (other === line ? edited : other)));
    setError(undefined);
    openLineEditor({ line, context: 'recipe', onChange });
  }

  function removeLine(line: FoodLine): void {
    const index = lines.indexOf(line);
    setLines(lines.filter((other) => other !== line));
    showToast({
      message: t('recipes.ingredients.removed', { text: line.text }),
      onUndo: async () =>
        setLines((current) => [...current.slice(0, index), line, ...current.slice(index)]),
    });
  }

  function validateLines(): boolean {
    const isValid = lines.some(isWeighedLine);
    setError(isValid ? undefined : t('recipes.ingredients.required'));
    return isValid;
  }

  const isChanged = lines !== initialLines;
  return {
    lines,
    isChanged,
    text,
    isReading,
    error,
    setText,
    addTypedLines,
    editLine,
    removeLine,
    validateLines,
  };
}
