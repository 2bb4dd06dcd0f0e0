import { Share } from 'react-native';

import type { TextSharer } from './textSharer';

export const deviceTextSharer: TextSharer = {
  async shareText({ title, text }) {
    // Android takes an email's subject from `title`, and iOS from `subject`.
    await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
    return 'shareSheet';
  },
};
