import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Column, FieldButton, Grid } from '../../components';
import { useFacilityTime, useLargeText } from '../../hooks';
import { useServices } from '../../services';
import type { DateTimePickerProps } from '../../services/date-time-picker';
import { calendarDay } from '../../utils/facility-time';

type DateField = Omit<DateTimePickerProps, 'mode' | 'onClose'> & { error?: string };

/** Dates side by side, with the picker under them. An empty one opens on today. */
export function DateFields({ fields }: { fields: DateField[] }): ReactElement {
  const { t } = useTranslation('kit');
  const { DateTimePicker } = useServices();
  const today = useFacilityTime().date();
  const columns = useLargeText() ? 1 : fields.length;
  const roomy = useWindowDimensions().width >= 360 || columns === 1;
  const [openLabel, setOpenLabel] = useState<string>();
  const open = fields.find(({ label }) => label === openLabel);

  function textOf(date: string): string {
    const day = calendarDay(date);
    return day.format(day.isSame(calendarDay(today), 'year') ? 'ddd D MMM' : 'D MMM YYYY');
  }

  return (
    <Column gap="sm">
      <Grid columns={columns}>
        {fields.map(({ label, value, error }) => (
          <FieldButton
            key={label}
            label={label}
            text={value && textOf(value)}
            placeholder={t('choose')}
            glyph={roomy ? Calendar : undefined}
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
          {...open}
          mode="date"
          value={open.value || today}
          onClose={() => setOpenLabel(undefined)}
        />
      )}
    </Column>
  );
}
