import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import { getSharedFile, openShareSheet } from '../files/sharedFiles';
import type { Printer } from './printer';

/** Page sizes are in points. */
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH'];

/** iOS takes its margins from this option; Android takes them from the document's `@page` rule. */
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const devicePrinter: Printer = {
  action: 'share',
  async printDocument({ name, html }) {
    const [{ regionCode }] = getLocales();
    const pageSize = LETTER_REGIONS.includes(regionCode ?? '') ? LETTER_SIZE : A4_SIZE;
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS, ...pageSize });

    // expo-print names its file with a UUID, which the recipient would see.
    const namedFile = getSharedFile(`${name}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await openShareSheet(namedFile, 'pdf');
  },
};
