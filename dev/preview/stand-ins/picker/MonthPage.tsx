import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Column, flexible, RoundButton, Row, Typography } from '../../../../app/src/components';
import type { DateTimePickerProps } from '../../../../app/src/services/date-time-picker';
import { calendarDay } from '../../../../app/src/utils/facility-time';
import { Cell } from './Cell';

const weekdays = [0, 1, 2, 3, 4, 5, 6];
const tight = { gap: 0 };

export function MonthPage({
  value,
  earliest = '',
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  const [first, setFirst] = useState(calendarDay(value).startOf('month'));
  const lead = (first.day() + 6) % 7;
  const mondays = Array.from({ length: Math.ceil((lead + first.daysInMonth()) / 7) }, (_, week) =>
    first.add(7 * week - lead, 'day'),
  );

  return (
    <>
      <Row>
        <RoundButton
          variant="bare"
          glyph={ChevronLeft}
          label="Earlier month"
          onPress={() => setFirst(first.subtract(1, 'month'))}
        />
        <Typography role="heading" weight="bold" align="center" style={flexible.grow}>
          {first.format('MMMM YYYY')}
        </Typography>
        <RoundButton
          variant="bare"
          glyph={ChevronRight}
          label="Later month"
          onPress={() => setFirst(first.add(1, 'month'))}
        />
      </Row>
      <Row style={tight}>
        {weekdays.map((weekday) => (
          <Typography
            key={weekday}
            variant="caption"
            color="soft"
            align="center"
            style={flexible.grow}
          >
            {first.add(weekday - lead, 'day').format('ddd')}
          </Typography>
        ))}
      </Row>
      {mondays.map((monday) => (
        <Row key={monday.valueOf()} style={tight}>
          {weekdays.map((weekday) => {
            const day = monday.add(weekday, 'day');
            const date = day.format('YYYY-MM-DD');
            if (day.month() !== first.month()) return <Column key={date} grow />;
            return (
              <Cell
                key={date}
                text={day.format('D')}
                label={day.format('D MMMM YYYY')}
                chosen={date === value}
                disabled={date < earliest}
                onPress={() => {
                  onChange(date);
                  onClose();
                }}
              />
            );
          })}
        </Row>
      ))}
    </>
  );
}
