import { monthOf, weeksOfMonth, type ReviewDay } from '@sitehand/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Typography } from '../../../components';
import { useLargeText } from '../../../hooks';
import { radius, size, space, themedStyles, tones } from '../../../themes';
import { calendarDay } from '../../../utils/facility-time';
import { badgesOf, longDate, plannedText, shortDate } from '../day-text';
import { cellLayout, DayCell, lookOf } from '../DayCell';
import type { MyShifts } from './useMyShifts';

interface MonthGridProps extends Pick<MyShifts, 'month' | 'today' | 'chosen' | 'choose'> {
  days: ReviewDay[];
  /** The chosen day's card: under the grid, or in a list under that day. */
  children: ReactNode;
}

/** "08–16", or only the start where minutes would not fit. */
function briefly(day: ReviewDay): string {
  const text = plannedText(day).replace(/:00/g, '');
  return day.start && text.includes(':') ? day.start : text;
}

export function MonthGrid({
  month,
  today,
  chosen,
  choose,
  days,
  children,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation('shifts');
  const styles = useStyles();
  const asList = useLargeText();
  const weeks = weeksOfMonth(month);

  function cell(date: string): ReactElement {
    const day = days.find((each) => each.date === date);
    const look = date === today ? tones.accent : lookOf(day);
    const text = day ? plannedText(day) : t('plan.notSet');
    const badges = day ? badgesOf(day).map(({ label }) => label) : [];
    return (
      <DayCell
        key={date}
        role="radio"
        aria-checked={date === chosen}
        aria-label={[longDate(date), text, ...badges].join(', ')}
        onPress={() => choose(date)}
        look={date === chosen && date !== today ? { ...look, border: 'ink' } : look}
        style={asList ? cellLayout.inList : [cellLayout.inWeek, styles.cell]}
      >
        <Typography weight="bold" color={look.text}>
          {asList ? shortDate(date) : calendarDay(date).date()}
        </Typography>
        <Typography
          variant={asList ? 'body' : 'caption'}
          color={look.text}
          maxFontSizeMultiplier={asList ? 2 : 1}
        >
          {asList ? text : day && briefly(day)}
        </Typography>
        {day && (day.late || day.earlyLeave || day.absent || day.missingOut) && (
          <View style={styles.dot} />
        )}
      </DayCell>
    );
  }

  if (asList) {
    return (
      <View style={cellLayout.list}>
        {weeks
          .flat()
          .filter((date) => monthOf(date) === month)
          .map((date) => (
            <Fragment key={date}>
              {cell(date)}
              {date === chosen && children}
            </Fragment>
          ))}
      </View>
    );
  }
  return (
    <>
      <Column gap="xs">
        <View aria-hidden style={[cellLayout.week, styles.weekdays]}>
          {weeks[0]?.map((date) => (
            <Typography
              key={date}
              variant="caption"
              color="soft"
              align="center"
              style={cellLayout.inWeek}
            >
              {calendarDay(date).format('ddd')}
            </Typography>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={cellLayout.week}>
            {week.map((date) =>
              monthOf(date) === month ? (
                cell(date)
              ) : (
                <View key={date} style={[cellLayout.inWeek, styles.gap]} />
              ),
            )}
          </View>
        ))}
      </Column>
      {children}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  weekdays: { marginBottom: space.xs },
  cell: { minHeight: size.control },
  // As wide as a cell's border, or a short week's columns would not line up.
  gap: { padding: 1 },
  dot: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.bad,
  },
}));
