import { showQuantity } from '@sitehand/core';
import { useMemo } from 'react';
import { i18next } from '../../i18n';
import { useServices } from '../../services';

interface Quantities {
  mark: string;
  /** "2,5" */
  number: (qty: string) => string;
  /** "2,5 L" */
  amount: (qty: string, unit: string) => string;
}

/** Quantities as this phone writes them. */
export function useQuantities(): Quantities {
  const { device } = useServices();
  return useMemo(() => {
    const mark = device.decimalMark();
    const number = (qty: string): string => showQuantity(qty, mark);
    return {
      mark,
      number,
      amount: (qty, unit) => i18next.t('stock:amount', { qty: number(qty), unit }),
    };
  }, [device]);
}
