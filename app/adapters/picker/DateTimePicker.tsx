import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../src/services/date-time-picker';
import { nativeValues, valueOf } from './values';

const monday = 1;

/** Android's own dialog. It is opened once: opening it again would undo what the person has set. */
export function DateTimePicker(props: DateTimePickerProps): null {
  const { mode, onChange, onClose } = props;
  const initialValues = useEffectEvent(() => nativeValues(props));
  const finish = useEffectEvent((picked?: Date) => {
    if (picked) onChange(valueOf(mode, picked));
    onClose();
  });

  useEffect(() => {
    let showing = true;
    function answer(picked?: Date): void {
      if (!showing) return;
      showing = false;
      finish(picked);
    }
    DateTimePickerAndroid.open({
      ...initialValues(),
      is24Hour: true,
      firstDayOfWeek: monday,
      onValueChange: (_event, picked) => answer(picked),
      onDismiss: () => answer(),
      onError: () => answer(),
    });
    return () => {
      if (showing) void DateTimePickerAndroid.dismiss(mode);
      showing = false;
    };
  }, [mode]);

  return null;
}
