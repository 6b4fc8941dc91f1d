import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../app/src/components';
import type { DateTimePickerProps } from '../../../../app/src/services/date-time-picker';
import { space } from '../../../../app/src/themes';
import { ClockFace } from './ClockFace';
import { MonthPage } from './MonthPage';

export function StandInDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <View role="group" aria-label={`Choose ${props.label}`}>
      <Card style={styles.card}>
        {props.mode === 'date' ? <MonthPage {...props} /> : <ClockFace {...props} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingVertical: space.sm },
});
