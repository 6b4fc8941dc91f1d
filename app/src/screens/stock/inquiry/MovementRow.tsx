import { useNavigation } from '@react-navigation/native';
import type { StockMovement } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow } from '../../../components';
import { useFacilityTime } from '../../../hooks';
import { Figure } from '../Figure';
import { slipLooks, slipTitle } from '../slip-looks';
import { useQuantities } from '../useQuantities';

interface MovementRowProps {
  movement: StockMovement;
  /** A slip is only for its own warehouse's keepers to read. */
  opensSlip: boolean;
}

export function MovementRow({ movement, opensSlip }: MovementRowProps): ReactElement {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const clock = useFacilityTime();
  const { number } = useQuantities();
  const { slipId, slipType, slipNumber, warehouseName, delta, balanceAfter, at } = movement;
  const adds = !delta.startsWith('-');
  return (
    <ListRow
      dense
      leading={<IconDisc {...slipLooks[slipType]} />}
      title={slipTitle(slipType, slipNumber)}
      subtitle={`${warehouseName} · ${clock.daysAgo(at) === 0 ? clock.dayAndTime(at) : clock.day(at)}`}
      trailing={
        <Figure
          value={adds ? `+${number(delta)}` : number(delta)}
          color={adds ? 'good' : 'ink'}
          note={t('inquiry.balance', { qty: number(balanceAfter) })}
        />
      }
      onPress={opensSlip ? () => navigation.navigate('Slip', { id: slipId }) : undefined}
    />
  );
}
