import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, type ColorName } from '../../themes';
import { Typography } from '../basics/Typography';
import { Tappable } from './Tappable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'good' }: TextButtonProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.target}>
      <Typography variant="label" weight="bold" color={color} align="center">
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
});
