import { recentMovementCount } from '@sitehand/core';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divided, EmptyState, Loaded, PageScroll, Section } from '../../../components';
import { useRead } from '../../../hooks';
import { useMyWarehouses } from '../useMyWarehouses';
import { BalancesCard } from './BalancesCard';
import { MovementRow } from './MovementRow';

export function ProductStock({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation('stock');
  const read = useRead('getStock', { productId });
  const kept = useMyWarehouses().choices.map(({ value }) => value);
  return (
    <PageScroll read={read}>
      <Loaded read={read} skeleton={[208, 48, 48, 48]}>
        {({ product, balances, movements }) => (
          <>
            <BalancesCard product={product} balances={balances} />
            {movements.length === 0 ? (
              <EmptyState
                glyph={PackageOpen}
                title={t('inquiry.neverMoved')}
                message={t('inquiry.neverMovedHint')}
              />
            ) : (
              <Section title={t('inquiry.movements', { most: recentMovementCount })}>
                <Divided>
                  {movements.map((movement) => (
                    <MovementRow
                      key={movement.id}
                      movement={movement}
                      opensSlip={kept.includes(movement.warehouseId)}
                    />
                  ))}
                </Divided>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </PageScroll>
  );
}
