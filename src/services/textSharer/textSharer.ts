export interface SharedText {
  title: string;
  text: string;
}

export interface TextSharer {
  /** Resolves to the channel that was used. Dismissing the share sheet is not an error. */
  shareText(content: SharedText): Promise<'shareSheet' | 'clipboard'>;
}
