import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, type FileType } from './files';

/** In the cache directory. Its files stay after sharing, as the receiving app may read them later. */
export const SHARED_DIRECTORY_NAME = 'shared';

export function getSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export function openShareSheet(file: File, type: FileType): Promise<void> {
  return shareAsync(file.uri, { ...FILE_TYPES[type], dialogTitle: file.name });
}
