import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { FoodAmount } from '@/domain/food/amounts';
import type { FoodLine, WeighedLine } from '@/domain/recipes/foodLine';
import { saveLineCorrection } from '@/workflows/lines/corrections';
import type { LineContext } from '@/workflows/lines/lineSources';

import { useDatabaseWrite } from '../database/useDatabaseWrite';

export interface LineEditRequest {
  line: FoodLine;
  context: LineContext;
  onChange(line: WeighedLine): void;
}

/** The line is not stored yet and so has no id that a route parameter could carry. */
export const useLineEditRequest = create<{ request: LineEditRequest | null }>(() => ({
  request: null,
}));

export function useOpenLineEditor(): (request: LineEditRequest) => void {
  const navigation = useNavigation();
  return (request) => {
    Keyboard.dismiss();
    useLineEditRequest.setState({ request });
    navigation.navigate('LineEdit');
  };
}

/** Returns a function that applies the user's choice to the line and remembers it. */
export function useCorrectLine({
  line,
  context,
  onChange,
}: LineEditRequest): (selection: FoodAmount) => Promise<void> {
  const writeCorrection = useDatabaseWrite(saveLineCorrection);
  return async (selection) => {
    onChange({ status: 'weighed', text: line.text, ...selection, doubts: [] });
    await writeCorrection({ context, text: line.text, selection });
  };
}
