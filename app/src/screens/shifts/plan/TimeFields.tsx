import { typedTimeSchema } from '@sitehand/core';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { FormField, Grid, RoundButton } from '../../../components';
import { useLargeText } from '../../../hooks';
import { useServices } from '../../../services';
import { fonts, typeScale } from '../../../themes';
import type { ShiftValues } from './useShiftForm';

const names = ['start', 'end'] as const;
type Name = (typeof names)[number];

/** A shift's start and end, typed or taken from the phone's own picker. */
export function TimeFields({ form }: { form: ShiftValues }): ReactElement {
  const { t } = useTranslation('shifts');
  const { DateTimePicker } = useServices();
  const [picking, setPicking] = useState<Name>();
  const tidied = (name: Name): string | undefined =>
    typedTimeSchema.safeParse(form.values[name]).data;

  return (
    <>
      <Grid columns={useLargeText() ? 1 : 2}>
        {names.map((name) => (
          <FormField
            key={name}
            {...form.field(name)}
            label={t(`edit.${name}`)}
            placeholder="--:--"
            inputMode="decimal"
            selectTextOnFocus
            onFocus={() => setPicking(undefined)}
            onBlur={() => void form.setFieldValue(name, tidied(name) ?? form.values[name])}
            style={styles.time}
            trailing={
              <RoundButton
                variant="bare"
                glyph={Clock}
                label={t(`edit.pick.${name}`)}
                onPress={() => {
                  Keyboard.dismiss();
                  setPicking(name);
                }}
              />
            }
          />
        ))}
      </Grid>
      {picking && (
        <DateTimePicker
          key={picking}
          mode="time"
          label={t(`edit.pick.${picking}`)}
          value={tidied(picking) ?? '08:00'}
          onChange={(time) => void form.setFieldValue(picking, time)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The clock button has room to spare, which five large digits need on a narrow phone.
  time: {
    fontFamily: fonts.bold,
    fontSize: typeScale.title.fontSize,
    minHeight: 60,
    marginRight: -16,
  },
});
