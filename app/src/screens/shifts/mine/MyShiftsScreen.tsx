import { useNavigation } from '@react-navigation/native';
import { describeLeaveDates, type ReviewDay, type ShiftLeave } from '@sitehand/core';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconDisc,
  ListRow,
  Loaded,
  Page,
  PageHeader,
  PageScroll,
  RowCard,
} from '../../../components';
import { Bell } from '../../notifications/Bell';
import { monthName, totalText } from '../day-text';
import { Stepper } from '../Stepper';
import { DayCard } from './DayCard';
import { MonthGrid } from './MonthGrid';
import { useMyShifts } from './useMyShifts';

function LeaveRow({
  requestId,
  leaveStart,
  leaveEnd,
  status,
  approverName,
}: ShiftLeave): ReactElement {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  return (
    <RowCard>
      <ListRow
        chevron
        leading={<IconDisc glyph={TreePalm} tone={status === 'approved' ? 'away' : 'neutral'} />}
        title={t('mine.leave', { dates: describeLeaveDates({ leaveStart, leaveEnd }, leaveEnd) })}
        subtitle={t(`mine.${status}`, { name: approverName })}
        onPress={() => navigation.navigate('Request', { id: requestId })}
      />
    </RowCard>
  );
}

export function MyShiftsScreen(): ReactElement {
  const { t } = useTranslation('shifts');
  const mine = useMyShifts();
  const { read, step } = mine;

  function summaryOf(days: ReviewDay[]): string {
    const count = days.filter(({ kind }) => kind === 'shift').length;
    const onLeave = days.filter(({ kind }) => kind === 'leave').length;
    const shifts = t('mine.shifts', { count, hours: totalText(days) });
    return onLeave ? `${shifts} · ${t('mine.leaveDays', { count: onLeave })}` : shifts;
  }

  return (
    <Page>
      <PageHeader tab title={t('mine.title')}>
        <Bell />
      </PageHeader>
      <PageScroll read={read}>
        <Stepper
          title={monthName(mine.month)}
          detail={read.data ? summaryOf(read.data.days) : ' '}
          back={{ label: t('mine.previous'), onPress: () => step(-1) }}
          forward={{ label: t('mine.next'), onPress: () => step(1) }}
        />
        <Loaded read={read} skeleton={[300, 110]}>
          {({ days, leave }) => (
            <>
              <MonthGrid {...mine} days={days}>
                <DayCard {...mine} day={days.find(({ date }) => date === mine.chosen)} />
              </MonthGrid>
              {leave.map((each) => (
                <LeaveRow key={each.requestId} {...each} />
              ))}
            </>
          )}
        </Loaded>
      </PageScroll>
    </Page>
  );
}
