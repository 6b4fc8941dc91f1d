import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useFacilityTime, useLargeText } from '../../hooks';
import { useServices } from '../../services';
import type { DateTimePickerProps } from '../../services/date-time-picker';
import { calendarDay } from '../../utils/facility-time';
import { Column, Grid } from '../basics/Layout';
import { FieldButton } from './Select';

export interface DateTimeField extends Omit<DateTimePickerProps, 'mode' | 'onClose'> {
  /** Where the picker opens while the value is empty; by default today, or this hour. */
  suggested?: string;
  error?: string;
}

interface DateTimeFieldsProps {
  mode: DateTimePickerProps['mode'];
  fields: DateTimeField[];
}

const glyphsFromWidth = 360;

/** Dates or times side by side, such as a start and an end. The picker opens under them. */
export function DateTimeFields({ mode, fields }: DateTimeFieldsProps): ReactElement {
  const { t } = useTranslation('kit');
  const { DateTimePicker } = useServices();
  const now = useFacilityTime().local();
  const columns = useLargeText() ? 1 : fields.length;
  const hasRoom = useWindowDimensions().width >= glyphsFromWidth || columns === 1;
  const [openLabel, setOpenLabel] = useState<string>();
  const open = fields.find(({ label }) => label === openLabel);

  function textOf(value: string): string {
    if (!value || mode === 'time') return value;
    const day = calendarDay(value);
    return day.format(day.year() === now.year() ? 'ddd D MMM' : 'D MMM YYYY');
  }

  return (
    <Column gap="sm">
      <Grid columns={columns}>
        {fields.map(({ label, value, error }) => (
          <FieldButton
            key={label}
            label={label}
            text={textOf(value)}
            placeholder={t('choose')}
            glyph={hasRoom ? { date: Calendar, time: Clock }[mode] : undefined}
            chevron={false}
            error={error}
            expanded={label === openLabel}
            onPress={() => {
              Keyboard.dismiss();
              setOpenLabel(label === openLabel ? undefined : label);
            }}
          />
        ))}
      </Grid>
      {open && (
        <DateTimePicker
          key={open.label}
          mode={mode}
          label={open.label}
          value={
            open.value || open.suggested || now.format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:00')
          }
          earliest={open.earliest}
          onChange={open.onChange}
          onClose={() => setOpenLabel(undefined)}
        />
      )}
    </Column>
  );
}
