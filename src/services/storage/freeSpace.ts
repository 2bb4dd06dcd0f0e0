import { Paths } from 'expo-file-system';

export async function getFreeStorageBytes(): Promise<number> {
  return Paths.availableDiskSpace;
}
