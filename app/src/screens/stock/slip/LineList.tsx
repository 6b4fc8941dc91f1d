import { isCriticalStock, type SlipLine } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard } from '../../../components';
import { Figure } from '../Figure';
import { useQuantities } from '../useQuantities';

interface LineListProps {
  lines: (Pick<SlipLine, 'product' | 'qty'> & Partial<SlipLine>)[];
  onOpen?: (productId: string) => void;
}

/** A slip's lines, to read. A posted line also gives the balance that it left. */
export function LineList({ lines, onOpen }: LineListProps): ReactElement {
  const { t } = useTranslation('stock');
  const { number, amount } = useQuantities();
  return (
    <RowCard>
      {lines.map(({ product, qty, balanceAfter }, index) => {
        const critical = !!balanceAfter && isCriticalStock(balanceAfter, product);
        return (
          <ListRow
            key={index}
            title={product.name}
            subtitle={product.code}
            onPress={onOpen && (() => onOpen(product.id))}
            trailing={
              <Figure
                value={amount(qty, product.unit)}
                note={
                  balanceAfter
                    ? t(critical ? 'critical.balance' : 'inquiry.balance', {
                        qty: number(balanceAfter),
                      })
                    : undefined
                }
                noteColor={critical ? 'bad' : 'soft'}
              />
            }
          />
        );
      })}
    </RowCard>
  );
}
