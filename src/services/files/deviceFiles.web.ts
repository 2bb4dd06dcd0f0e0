import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TYPES, type Delivery, type Files, type OutgoingFile } from './files';

/** The browser reads a download asynchronously, so its URL stays valid until the next one. */
let downloadUrl = '';

/** Encodes each chunk in its own task; `new Blob(chunks)` would block the UI for a large file. */
async function createBlob({ type, chunks }: OutgoingFile): Promise<Blob> {
  const parts: Blob[] = [];
  for (const chunk of chunks) parts.push(await new Response(chunk).blob());
  return new Blob(parts, { type: FILE_TYPES[type].mimeType });
}

async function downloadFile(file: OutgoingFile): Promise<Delivery> {
  URL.revokeObjectURL(downloadUrl);
  downloadUrl = URL.createObjectURL(await createBlob(file));
  const link = document.createElement('a');
  link.href = downloadUrl;
  link.download = file.name;
  link.click();
  return 'download';
}

/** A `mailto:` link cannot carry an attachment, so a browser downloads every file. */
export const deviceFiles: Files = {
  action: 'download',
  shareFile: downloadFile,
  mailFile: downloadFile,

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },

  deleteTemporaryFiles: async () => URL.revokeObjectURL(downloadUrl),
};
