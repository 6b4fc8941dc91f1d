import type { OnHand } from '@sitehand/core';
import { useState } from 'react';
import { useRead } from '../../../hooks';

/** What the warehouse holds of these products. One that is missing is not known yet. */
export function useOnHand(warehouseId: string, ids: string[]): OnHand {
  const productIds = [...new Set(ids)].join(',');
  const { data } = useRead('getOnHand', productIds ? { warehouseId, productIds } : null, {
    save: false,
  });
  // The last answer stays while the next is read, so that adding a line does not blank the others.
  const [last, setLast] = useState(data);
  if (data && data !== last) setLast(data);
  return last?.warehouseId === warehouseId ? last.onHand : {};
}
