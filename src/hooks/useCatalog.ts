import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';

import type { Catalog } from '@/catalog/catalog';
import { loadCatalog } from '@/workflows/catalog/loadCatalog';

import { LOCAL_QUERY_OPTIONS } from './queryClient';
import { useServices } from './useServices';

/** The completed fraction of the catalogue's installation. */
export const useCatalogProgress = create<number>(() => 0);

/** The catalogue, pending while it installs. The first caller starts loading it. */
export function useCatalog(): UseQueryResult<Catalog> {
  const { database, catalogAsset } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    gcTime: Infinity,
    queryKey: ['catalog'],
    queryFn: () => loadCatalog(database, catalogAsset, useCatalogProgress.setState),
  });
}
