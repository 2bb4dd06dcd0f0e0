import type { TextSharer } from './textSharer';

/** Many desktop browsers lack the Web Share API; there the text is copied to the clipboard. */
export const deviceTextSharer: TextSharer = {
  async shareText(content) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(content.text);
      return 'clipboard';
    }
    try {
      await navigator.share(content);
    } catch (error) {
      const isDismissed = error instanceof DOMException && error.name === 'AbortError';
      if (!isDismissed) throw error;
    }
    return 'shareSheet';
  },
};
