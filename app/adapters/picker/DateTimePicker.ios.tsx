import NativePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../src/components/basics/Card';
import { TextButton } from '../../src/components/controls/TextButton';
import type { DateTimePickerProps } from '../../src/services/date-time-picker';
import { usePalette, useScheme } from '../../src/themes';
import { nativeValues, valueOf } from './values';

/** A calendar or wheels in place, as in Apple's own forms. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, onChange, onClose } = props;
  const { t } = useTranslation('kit');
  return (
    <Card style={styles.card}>
      <NativePicker
        {...nativeValues(props)}
        aria-label={label}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // The only way to ask iOS for 24 hours and weeks from Monday, which every screen shows.
        locale="en-GB"
        themeVariant={useScheme()}
        accentColor={usePalette().good}
        onValueChange={(_event, picked) => onChange(valueOf(mode, picked))}
      />
      <TextButton
        label={t('done')}
        onPress={() => {
          // A tap on the day that is already marked reports nothing.
          onChange(value);
          onClose();
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: 0 },
});
