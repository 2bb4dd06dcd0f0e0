export interface PrintableDocument {
  /** The PDF's file name, without an extension. */
  name: string;
  html: string;
}

export interface Printer {
  /** A phone shares a PDF file. A browser opens its print dialog, which can save one. */
  action: 'share' | 'print';
  printDocument(document: PrintableDocument): Promise<void>;
}
