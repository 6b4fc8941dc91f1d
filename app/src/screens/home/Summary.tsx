import { useNavigation } from '@react-navigation/native';
import type { HomeSummary } from '@sitehand/core';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Grid } from '../../components';
import { useFacilityTime, useNow } from '../../hooks';
import { CountCard } from './CountCard';
import { todayText } from './today-text';
import { TodayCard } from './TodayCard';

/** Today's state and the counts, always in two rows: with more to count, today takes half of one. */
export function Summary({ home }: { home: HomeSummary }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const today = todayText(home, useFacilityTime(), useNow());
  const { lastRecord, openOrders, openRequests, pendingApprovals, criticalStock } = home;
  const roleCounts = [pendingApprovals, criticalStock].filter((count) => count !== null).length;
  const openAttendance = (): void => navigation.navigate('Attendance');

  return (
    <Column gap="sm">
      {roleCounts === 0 && <TodayCard {...today} onPress={openAttendance} />}
      <Grid columns={2}>
        {roleCounts > 0 && (
          <CountCard
            {...today.brief}
            glyph={MapPinCheck}
            tone={lastRecord?.type === 'in' ? 'good' : 'neutral'}
            onPress={openAttendance}
          />
        )}
        <CountCard
          value={openOrders}
          label={t('counts.orders')}
          glyph={Wrench}
          tone="info"
          onPress={() => navigation.navigate('Tabs', { screen: 'Work' })}
        />
        {roleCounts < 2 && (
          <CountCard
            value={openRequests}
            label={t('counts.requests')}
            glyph={Inbox}
            tone="warn"
            onPress={() => navigation.navigate('Tabs', { screen: 'Requests' })}
          />
        )}
        {pendingApprovals !== null && (
          <CountCard
            value={pendingApprovals}
            label={t('counts.approvals')}
            glyph={Signature}
            tone="away"
            onPress={() => navigation.navigate('Approvals')}
          />
        )}
        {criticalStock !== null && (
          <CountCard
            value={criticalStock}
            label={t('counts.stock')}
            glyph={TriangleAlert}
            tone={criticalStock > 0 ? 'bad' : 'neutral'}
            onPress={() => navigation.navigate('CriticalStock')}
          />
        )}
      </Grid>
    </Column>
  );
}
