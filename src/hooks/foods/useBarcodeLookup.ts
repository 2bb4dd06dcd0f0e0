import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Food } from '@/domain/food/food';
import { lookUpBarcode } from '@/workflows/foods/lookUpBarcode';

import { useServices } from '../app/useServices';
import { LOCAL_QUERY_OPTIONS } from '../database/queryClient';
import { useWaitForCatalog } from './useCatalog';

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
