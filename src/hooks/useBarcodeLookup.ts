import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Food } from '@/domain/food/food';
import { lookUpBarcode } from '@/workflows/foods/lookUpBarcode';

import { LOCAL_QUERY_OPTIONS } from './queryClient';
import { useWaitForCatalog } from './useCatalog';
import { useServices } from './useServices';

/** Idle while `barcodes` is empty. The data is null if no source has the product. */
export function useBarcodeLookup(barcodes: readonly string[]): UseQueryResult<Food | null> {
  const { database, api } = useServices();
  const waitForCatalog = useWaitForCatalog();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    gcTime: 0,
    refetchOnReconnect: true,
    queryKey: ['barcodeLookup', barcodes],
    queryFn:
      barcodes.length > 0
        ? () => lookUpBarcode({ database, api, waitForCatalog }, barcodes)
        : skipToken,
  });
}
