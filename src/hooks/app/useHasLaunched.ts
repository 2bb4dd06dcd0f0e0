import { createFirstPaintHook } from './createFirstPaintHook';

/** False until Day Log has first painted. */
export const useHasLaunched = createFirstPaintHook();
