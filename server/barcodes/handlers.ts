import { parseTypedBarcode } from '@/domain/food/barcodes';

import { ApiError } from '../http/errors';
import { enforceRateLimit, getClientNetwork } from '../http/rateLimits';
import type { RouteCall, RouteResult } from '../http/route';

export async function findProduct(call: RouteCall<'findProduct'>): RouteResult<'findProduct'> {
  const { context, request, input } = call;
  await enforceRateLimit(context, 'barcodesPerIp', getClientNetwork(request));
  for (const barcode of parseTypedBarcode(input.code)) {
    const product = await context.store.products.find(barcode);
    if (product) return Buffer.from(product.json);
  }
  throw new ApiError('notFound', `No product has barcode ${input.code}`);
}
