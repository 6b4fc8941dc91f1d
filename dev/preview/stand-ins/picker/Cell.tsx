import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable, Typography } from '../../../../app/src/components';
import { radius, size, themedStyles } from '../../../../app/src/themes';

interface CellProps {
  text: string;
  label: string;
  chosen: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A day, an hour or a minute. */
export function Cell({ text, label, chosen, disabled, onPress }: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={onPress} style={styles.cell}>
      <View style={[styles.disc, chosen && styles.chosen]}>
        <Typography
          weight={chosen ? 'bold' : 'medium'}
          color={chosen ? 'onAccent' : disabled ? 'edge' : 'ink'}
        >
          {text}
        </Typography>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, height: size.target, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: size.chip,
    height: size.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.accent },
}));
