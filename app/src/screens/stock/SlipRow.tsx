import { useNavigation } from '@react-navigation/native';
import { excerpt, type SlipSummary } from '@sitehand/core';
import type { ReactElement } from 'react';
import { ListRow, StatusBadge } from '../../components';
import { useFacilityTime } from '../../hooks';
import { slipBadge, slipTitle } from './slip-looks';

export function SlipRow({ slip }: { slip: SlipSummary }): ReactElement {
  const navigation = useNavigation();
  const clock = useFacilityTime();
  return (
    <ListRow
      title={slipTitle(slip.type, slip.number)}
      subtitle={`${excerpt(slip.counterparty, 60)} · ${clock.brief(slip.updatedAt)}`}
      trailing={<StatusBadge {...slipBadge(slip.status)} />}
      onPress={() => navigation.navigate('Slip', { id: slip.id })}
    />
  );
}
