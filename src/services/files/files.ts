export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export type FileType = keyof typeof FILE_TYPES;

export interface OutgoingFile {
  name: string;
  type: FileType;
  /** The file's text in consecutive parts, so that no single string has to hold all of it. */
  chunks: string[];
}

export interface IncomingFile {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

/** How a file left the app. The share sheet does not report whether the user completed it. */
export type Delivery = 'mailComposer' | 'shareSheet' | 'download';

export interface Files {
  /** A phone mails and shares files. A browser downloads them instead. */
  action: 'share' | 'download';
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  shareFile(file: OutgoingFile): Promise<Delivery>;
  /** Falls back to `shareFile` without a mail account. Resolves to null if the user cancels. */
  mailFile(file: OutgoingFile, subject: string): Promise<Delivery | null>;
  /** Deletes the app's temporary copies of the files that were picked or shared. */
  deleteTemporaryFiles(): Promise<void>;
}
