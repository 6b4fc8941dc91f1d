import { leaveDayCount, mondayOf, type LeaveDates } from '@sitehand/core';
import type { Dayjs } from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, flexible, Row, StatusBadge, Typography } from '../../components';
import { radius, space, themedStyles } from '../../themes';
import { calendarDay } from '../../utils/facility-time';

const mostWeeksDrawn = 3;

function Week({ monday, start, end }: Record<'monday' | 'start' | 'end', Dayjs>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {[0, 1, 2, 3, 4, 5, 6].map((weekday) => {
        const day = monday.add(weekday, 'day');
        const away = !day.isBefore(start) && !day.isAfter(end);
        const text = { color: away ? 'away' : 'soft', maxFontSizeMultiplier: 1.15 } as const;
        return (
          <View
            key={weekday}
            style={[
              styles.day,
              away && styles.away,
              (weekday === 0 || day.isSame(start)) && styles.first,
              (weekday === 6 || day.isSame(end)) && styles.last,
            ]}
          >
            <Typography variant="caption" {...text}>
              {day.format('ddd')}
            </Typography>
            <Typography variant="heading" {...text}>
              {day.format('D')}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

function monthsOf(start: Dayjs, end: Dayjs): string {
  if (start.isSame(end, 'month')) return start.format('MMMM YYYY');
  return `${start.format(start.isSame(end, 'year') ? 'MMM' : 'MMM YYYY')} – ${end.format('MMM YYYY')}`;
}

/** The weeks that a leave touches; of a long one, the first and the last. */
export function WeekStrip(dates: LeaveDates): ReactElement {
  const { t } = useTranslation('requests');
  const styles = useStyles();
  const [start, end] = [calendarDay(dates.leaveStart), calendarDay(dates.leaveEnd)];
  const firstMonday = calendarDay(mondayOf(dates.leaveStart));
  const weekCount = end.diff(firstMonday, 'week') + 1;
  const week = (index: number): ReactElement => (
    <Week key={index} monday={firstMonday.add(index, 'week')} start={start} end={end} />
  );

  return (
    <Card style={styles.card}>
      <Row>
        <Typography weight="bold" style={flexible.grow}>
          {monthsOf(start, end)}
        </Typography>
        <StatusBadge label={t('leave.days', { count: leaveDayCount(dates) })} tone="away" />
      </Row>
      <Column aria-hidden gap="xs">
        {weekCount <= mostWeeksDrawn ? (
          Array.from({ length: weekCount }, (_, index) => week(index))
        ) : (
          <>
            {week(0)}
            <Typography variant="label" weight="medium" color="away" align="center">
              {t('leave.weeksBetween', { count: weekCount - 2 })}
            </Typography>
            {week(weekCount - 1)}
          </>
        )}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md },
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: 10 },
  away: { backgroundColor: colors.awayWash },
  first: { borderTopLeftRadius: radius.field, borderBottomLeftRadius: radius.field },
  last: { borderTopRightRadius: radius.field, borderBottomRightRadius: radius.field },
}));
