import type { ReviewDay, ShiftLeave } from '@sitehand/core';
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
import { datesText, monthName, totalText } from '../day-text';
import { Stepper } from '../Stepper';
import { DayCard } from './DayCard';
import { MonthGrid } from './MonthGrid';
import { useMyShifts } from './useMyShifts';

function LeaveRow({ leaveStart, leaveEnd, status, approverName }: ShiftLeave): ReactElement {
  const { t } = useTranslation('shifts');
  return (
    <RowCard>
      <ListRow
        leading={<IconDisc glyph={TreePalm} tone={status === 'approved' ? 'away' : 'neutral'} />}
        title={t('mine.leave', { dates: datesText(leaveStart, leaveEnd) })}
        subtitle={t(`mine.${status}`, { name: approverName })}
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
