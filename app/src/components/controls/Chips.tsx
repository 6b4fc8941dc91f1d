import type { Named } from '@sitehand/core';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { radius, size, space, themedStyles } from '../../themes';
import { Typography } from '../basics/Typography';
import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export function choicesOf(from: readonly Named[]): Choice<string>[] {
  return from.map(({ id, name }) => ({ value: id, label: name }));
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among many, in a row that scrolls from edge to edge of the page. */
export function Chips<Value extends string | null>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={choice.value ?? ''}
            role="radio"
            aria-checked={chosen}
            hitSlop={space.xs}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Typography variant="label" weight="medium" color={chosen ? 'canvas' : 'ink'}>
              {choice.label}
            </Typography>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  chip: {
    minHeight: size.chip,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.ink },
}));
