import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { Delivery, Files, OutgoingFile } from './files';
import { getSharedFile, openShareSheet, SHARED_DIRECTORY_NAME } from './sharedFiles';

/** expo-document-picker copies the picked file into this subdirectory of the cache. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

function writeSharedFile({ name, chunks }: OutgoingFile): File {
  const file = getSharedFile(name);
  file.create({ overwrite: true });
  for (const chunk of chunks) file.write(chunk, { append: true });
  return file;
}

async function shareFile(file: OutgoingFile): Promise<Delivery> {
  await openShareSheet(writeSharedFile(file), file.type);
  return 'shareSheet';
}

export const deviceFiles: Files = {
  action: 'share',
  shareFile,

  async pickFile() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    // No type filter: storage providers disagree on the MIME types of CSV and JSON Lines.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },

  async mailFile(file, subject) {
    if (!(await isAvailableAsync())) return shareFile(file);
    const { status } = await composeAsync({ subject, attachments: [writeSharedFile(file).uri] });
    return status === MailComposerStatus.CANCELLED ? null : 'mailComposer';
  },

  async deleteTemporaryFiles() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    deleteCacheDirectory(SHARED_DIRECTORY_NAME);
  },
};
