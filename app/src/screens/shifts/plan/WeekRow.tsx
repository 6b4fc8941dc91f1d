import type { WallClock } from '@sitehand/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, flexible, Row, Typography } from '../../../components';
import { useLargeText } from '../../../hooks';
import { plannedText, shortDate, totalText } from '../day-text';
import { cellLayout, DayCell, lookOf } from '../DayCell';
import { dayOn, isOpen, type Line } from './roster';
import type { WeekDay } from './useWeek';

interface WeekRowProps extends Line {
  week: WeekDay[];
  wall: WallClock;
  onOpen: (userId: string, date: string) => void;
}

/** A person's name and hours above their seven cells. */
export const WeekRow = memo(function WeekRow({
  week,
  wall,
  onOpen,
  ...line
}: WeekRowProps): ReactElement {
  const { t } = useTranslation('shifts');
  const asList = useLargeText();
  const days = week.map(({ date }) => dayOn(line, date, wall));

  function cell({ date, name }: WeekDay, weekday: number): ReactElement {
    const day = days[weekday];
    const [open, taken, unsaved] = [
      isOpen(line, date),
      line.taken.has(date),
      line.edits?.has(date),
    ];
    const text = day ? plannedText(day) : t(taken ? 'plan.taken' : 'plan.notSet');
    const states = [
      day?.source === 'attendance' && t('badge.transferred'),
      unsaved && t('plan.unsavedCell'),
    ];
    const blank = !day && !taken;
    // Another month's days only add to the week's hours, so they stand back.
    const look = lookOf(open || !line.openMonth ? day : undefined);

    return (
      <DayCell
        key={weekday}
        aria-label={[line.fullName, name, text, ...states].filter(Boolean).join(', ')}
        disabled={!open}
        onPress={() => onOpen(line.id, date)}
        look={{ ...look, border: unsaved ? 'ink' : open && blank ? 'edge' : look.border }}
        style={[asList ? cellLayout.inList : cellLayout.inWeek, open && blank && styles.blank]}
      >
        {asList && <Typography color={look.text}>{shortDate(date)}</Typography>}
        <Typography
          variant={asList ? 'body' : blank ? 'title' : 'caption'}
          weight={blank ? 'regular' : 'medium'}
          color={look.text}
          align="center"
          maxFontSizeMultiplier={asList ? 2 : 1.1}
        >
          {asList ? text : blank ? open && '+' : text.replace('–', '\n')}
        </Typography>
      </DayCell>
    );
  }

  return (
    <Column gap="xs">
      <Row>
        <Typography weight="medium" numberOfLines={asList ? 2 : 1} style={flexible.grow}>
          {line.fullName}
        </Typography>
        <Typography variant="label" color="soft">
          {totalText(days)}
        </Typography>
      </Row>
      <View style={asList ? cellLayout.list : cellLayout.week}>{week.map(cell)}</View>
    </Column>
  );
});

const styles = StyleSheet.create({ blank: { borderStyle: 'dashed' } });
