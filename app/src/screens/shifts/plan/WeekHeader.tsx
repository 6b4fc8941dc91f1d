import { monthOf } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Divider, Typography } from '../../../components';
import { useFacilityTime, useLargeText } from '../../../hooks';
import { calendarDay } from '../../../utils/facility-time';
import { datesText } from '../day-text';
import { cellLayout } from '../DayCell';
import { Stepper } from '../Stepper';
import type { Week } from './useWeek';

export function WeekHeader({
  month,
  days,
  place,
  count,
  goTo,
}: Week & { month: string }): ReactElement {
  const { t } = useTranslation('shifts');
  const today = useFacilityTime().date();
  const largeText = useLargeText();
  return (
    <Column gap="sm">
      <Stepper
        title={datesText(days[0]!.date, days[6]!.date)}
        detail={t('plan.weekOf', { week: place + 1, weeks: count })}
        back={{ label: t('plan.previous'), disabled: place === 0, onPress: () => goTo(place - 1) }}
        forward={{
          label: t('plan.next'),
          disabled: place === count - 1,
          onPress: () => goTo(place + 1),
        }}
      />
      {!largeText && (
        <View aria-hidden style={cellLayout.week}>
          {days.map(({ date }, weekday) => (
            <Column key={weekday} grow>
              <Typography variant="caption" color={date === today ? 'good' : 'soft'} align="center">
                {calendarDay(date).format('ddd')}
              </Typography>
              <Typography
                weight={monthOf(date) === month ? 'bold' : 'regular'}
                color={date === today ? 'good' : monthOf(date) === month ? 'ink' : 'soft'}
                align="center"
              >
                {calendarDay(date).date()}
              </Typography>
            </Column>
          ))}
        </View>
      )}
      <Divider />
    </Column>
  );
}
