import type { UseQueryResult } from '@tanstack/react-query';

import { readProfile, saveProfileFields } from '@/db/profile';
import type { Profile } from '@/domain/profile';

import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDatabaseWrite, type DatabaseWrite } from '../database/useDatabaseWrite';

export function useProfile(): UseQueryResult<Profile> {
  return useDatabaseQuery({ key: ['profile'], tables: ['profileFields'], load: readProfile });
}

export function useSaveProfile(): DatabaseWrite<Partial<Profile>> {
  return useDatabaseWrite(saveProfileFields);
}
