import type { CriticalStock } from '@sitehand/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LevelBar, ListRow, Tappable } from '../../components';
import { Figure } from './Figure';
import { useQuantities } from './useQuantities';

export function CriticalRow({
  stock,
  withWarehouse,
}: {
  stock: CriticalStock;
  withWarehouse?: boolean;
}): ReactElement {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const { number, amount } = useQuantities();
  const { product, productId, onHand, warehouseName } = stock;
  const level = t('critical.level', { level: number(product.criticalLevel) });
  return (
    <Tappable style={styles.row} onPress={() => navigation.navigate('StockInquiry', { productId })}>
      <ListRow
        dense
        title={product.name}
        subtitle={withWarehouse ? `${warehouseName} · ${level}` : level}
        trailing={<Figure value={amount(onHand, product.unit)} color="bad" />}
      />
      <LevelBar fraction={Number(onHand) / Number(product.criticalLevel)} color="bad" />
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 6, paddingBottom: 14 } });
