import type { Output } from '@sitehand/core';
import type { PickerProps } from '../../components';
import { useRead, useStoreDispatch, useStoreValue, type Read } from '../../hooks';
import { warehouseChosen } from '../../redux/preferences';
import { useMyWarehouses } from './useMyWarehouses';

interface WarehouseHub {
  /** Stands for the whole page: reloading it reloads every part. */
  page: Read<unknown>;
  warehouses: PickerProps<string> & { read: Read<unknown> };
  critical: Read<Output<'listCriticalStock'>>;
  slips: Read<Output<'listSlips'>>;
}

export function useWarehouse(): WarehouseHub {
  const dispatch = useStoreDispatch();
  const { read, choices } = useMyWarehouses();
  const lastChosen = useStoreValue((state) => state.preferences.warehouseId);
  const warehouseId = (choices.find(({ value }) => value === lastChosen) ?? choices[0])?.value;
  const critical = useRead('listCriticalStock', warehouseId ? { warehouseId, limit: 3 } : null);
  const slips = useRead('listSlips', warehouseId ? { warehouseId, limit: 5 } : null);

  async function reload(): Promise<void> {
    await Promise.all([read.reload(), critical.reload(), slips.reload()]);
  }

  return {
    page: { ...(slips.data ? slips : read), reload },
    warehouses: {
      read,
      choices,
      value: warehouseId,
      onChange: (id) => dispatch(warehouseChosen(id)),
    },
    critical,
    slips,
  };
}
