import {
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { create } from 'zustand';

import type { Catalog } from '@/catalog/catalog';
import { loadCatalog, uninstallCatalog } from '@/workflows/catalog/loadCatalog';

import { useServices } from '../app/useServices';
import { LOCAL_QUERY_OPTIONS } from '../database/queryClient';

const CATALOG_QUERY_KEY = ['catalog'];

interface CatalogInstallation {
  isInstalling: boolean;
  /** From 0 to 1, or null while the platform reports no progress. */
  fraction: number | null;
}

const NO_INSTALLATION: CatalogInstallation = { isInstalling: false, fraction: null };

export const useCatalogInstallation = create(() => NO_INSTALLATION);

function useCatalogQueryOptions(): FetchQueryOptions<Catalog> {
  const { database, catalogAsset } = useServices();
  return {
    ...LOCAL_QUERY_OPTIONS,
    gcTime: Infinity,
    queryKey: CATALOG_QUERY_KEY,
    queryFn: ({ client }) =>
      loadCatalog(database, catalogAsset, {
        onProgress: (fraction) => useCatalogInstallation.setState({ isInstalling: true, fraction }),
        onDamage: () => void client.resetQueries({ queryKey: CATALOG_QUERY_KEY }),
      }).finally(() => useCatalogInstallation.setState(NO_INSTALLATION)),
  };
}

/** The catalogue, pending while it installs. The first caller starts loading it. */
export function useCatalog(): UseQueryResult<Catalog> {
  return useQuery({ ...useCatalogQueryOptions(), retryOnMount: false });
}

/** Returns a function that waits for the catalogue. It resolves to undefined if loading fails. */
export function useWaitForCatalog(): () => Promise<Catalog | undefined> {
  const queryClient = useQueryClient();
  const options = useCatalogQueryOptions();
  return () => queryClient.fetchQuery(options).catch(() => undefined);
}

/** Returns a function that replaces the installed file, for a Retry after a failed query. */
export function useReinstallCatalog(): () => Promise<void> {
  const { database, catalogAsset } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    await uninstallCatalog(database, catalogAsset);
    await queryClient.resetQueries({ queryKey: CATALOG_QUERY_KEY });
  };
}
