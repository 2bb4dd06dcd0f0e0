import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TYPES, type Delivery, type Files, type OutgoingFile } from './files';

/** The browser reads a download asynchronously, so its URL stays valid until the next one. */
let downloadUrl = '';

async function downloadFile({ name, type, chunks }: OutgoingFile): Promise<Delivery> {
  URL.revokeObjectURL(downloadUrl);
  downloadUrl = URL.createObjectURL(new Blob(chunks, { type: FILE_TYPES[type].mimeType }));
  const link = document.createElement('a');
  link.href = downloadUrl;
  link.download = name;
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
