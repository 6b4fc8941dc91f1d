import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../../themes';
import { Typography } from '../basics/Typography';
import type { ChoiceProps } from './Chips';
import { Tappable } from './Tappable';

/** One choice among two or three. */
export function Segments<Value extends string>({
  label,
  choices,
  value,
  onChange,
  onCard,
}: ChoiceProps<Value> & { onCard?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, onCard && styles.onCard]}>
      {choices.map((choice) => (
        <Tappable
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          hitSlop={{ top: space.xs, bottom: space.xs }}
          onPress={() => onChange(choice.value)}
          style={[styles.segment, choice.value === value && styles.chosen]}
        >
          <Typography
            variant="label"
            weight="medium"
            align="center"
            color={choice.value === value ? 'canvas' : 'soft'}
          >
            {choice.label}
          </Typography>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.canvas },
  segment: {
    flex: 1,
    minHeight: size.chip,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.ink },
}));
