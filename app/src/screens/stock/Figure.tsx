import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components';
import type { ColorName } from '../../themes';

interface FigureProps {
  value: string;
  color?: ColorName;
  note?: string;
  noteColor?: ColorName;
}

/** A quantity at the end of a row. A long one wraps rather than squeeze the name. */
export function Figure({ value, color, note, noteColor = 'soft' }: FigureProps): ReactElement {
  return (
    <View style={styles.figure}>
      <Typography weight="bold" align="right" color={color}>
        {value}
      </Typography>
      {!!note && (
        <Typography variant="caption" align="right" color={noteColor}>
          {note}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '48%' } });
