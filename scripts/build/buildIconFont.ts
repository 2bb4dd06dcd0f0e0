import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { ICON_CODE_POINTS } from '@/theme/icons';

import { PROJECT_DIRECTORY } from '../projectDirectory';

const SOURCE_FONT_PATH = require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/fonts/icons.ttf');

/** Writes the subset of Material Design Icons that `ICON_CODE_POINTS` lists. */
export async function buildIconFont(): Promise<void> {
  const glyphs = String.fromCodePoint(...Object.values(ICON_CODE_POINTS));
  const font = await subsetFont(await readFile(SOURCE_FONT_PATH), glyphs, { targetFormat: 'sfnt' });
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, font);
}
