import { isCriticalStock, type Product, type StockBalance } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, Row, StatusBadge, Typography } from '../../../components';
import { radius, space, themedStyles } from '../../../themes';
import { useQuantities } from '../useQuantities';

const longestLargeFigure = 7;

export function BalancesCard({
  product,
  balances,
}: {
  product: Product;
  balances: StockBalance[];
}): ReactElement {
  const { t } = useTranslation('stock');
  const styles = useStyles();
  const { number, amount } = useQuantities();
  const { name, code, unit, criticalLevel } = product;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Typography role="heading" variant="heading">
          {name}
        </Typography>
        <Typography variant="label" color="soft">
          {`${code} · ${t('critical.level', { level: amount(criticalLevel, unit) })}`}
        </Typography>
      </View>
      {balances.map(({ warehouseId, warehouseName, onHand }) => {
        const critical = isCriticalStock(onHand, product);
        return (
          <Column accessible key={warehouseId} gap="xs" style={styles.tile}>
            <Typography variant="label" color="soft">
              {warehouseName}
            </Typography>
            <Typography
              variant={onHand.length > longestLargeFigure ? 'title' : 'display'}
              color={critical ? 'bad' : 'ink'}
              maxFontSizeMultiplier={1.3}
            >
              {number(onHand)}
              <Typography color="soft">{` ${unit}`}</Typography>
            </Typography>
            <Row>
              {critical ? (
                <StatusBadge label={t('critical.badge')} tone="bad" glyph={TriangleAlert} />
              ) : (
                <StatusBadge label={t('critical.inStock')} tone="good" glyph={Check} />
              )}
            </Row>
          </Column>
        );
      })}
    </Card>
  );
}

// Two tiles share a row until a long name or figure needs all of it.
const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  heading: { width: '100%', marginBottom: space.xs },
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.canvas,
  },
}));
