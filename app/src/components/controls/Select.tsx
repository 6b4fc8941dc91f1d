import type { Named } from '@sitehand/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { Form } from '../../hooks';
import { i18next } from '../../i18n';
import { space } from '../../themes';
import { Icon, type Glyph } from '../basics/Icon';
import { flexible } from '../basics/Layout';
import { Typography } from '../basics/Typography';
import { PickerSheet, type PickerProps } from '../sheets/PickerSheet';
import { choicesOf } from './Chips';
import { useFieldStyles } from './field-styles';
import { Labelled } from './FormField';
import { Tappable } from './Tappable';

interface OpenerProps {
  label: string;
  /** What is chosen now. */
  text: string | undefined;
  placeholder?: string;
  glyph?: Glyph;
  error?: string;
  onPress: () => void;
}

/** Looks like a FormField, and opens a sheet or picker. */
export function FieldButton({
  label,
  text,
  placeholder = '',
  glyph,
  error,
  onPress,
  chevron = true,
  expanded,
}: OpenerProps & { chevron?: boolean; expanded?: boolean }): ReactElement {
  const field = useFieldStyles();
  return (
    <Labelled label={label} error={error}>
      <Tappable
        aria-label={`${label}: ${text || placeholder}`}
        aria-expanded={expanded}
        onPress={onPress}
        style={[field.box, expanded && field.focused, !!error && field.invalid]}
      >
        {glyph && <Icon glyph={glyph} color="soft" />}
        <Typography color={text ? 'ink' : 'soft'} numberOfLines={2} style={flexible.grow}>
          {text || placeholder}
        </Typography>
        {chevron && <Icon glyph={ChevronDown} color="soft" />}
      </Tappable>
    </Labelled>
  );
}

/** A filter or scope above a list, which opens a sheet. */
function PillButton({
  label,
  text,
  placeholder = label,
  glyph,
  onPress,
}: OpenerProps): ReactElement {
  const field = useFieldStyles();
  return (
    <Tappable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[field.box, field.pill, styles.pill]}
    >
      {glyph && <Icon glyph={glyph} size={16} />}
      <Typography variant="label" weight="medium" numberOfLines={1} style={flexible.shrink}>
        {text ?? placeholder}
      </Typography>
      <Icon glyph={ChevronDown} size={16} />
    </Tappable>
  );
}

type SelectProps<Value> = PickerProps<Value> &
  Omit<OpenerProps, 'text' | 'onPress'> & { variant?: 'field' | 'pill' };

/** A field or pill together with the sheet that it opens. */
export function Select<Value extends string>({
  variant = 'field',
  choices,
  value,
  onChange,
  read,
  ...opener
}: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const Opener = variant === 'pill' ? PillButton : FieldButton;
  return (
    <>
      <Opener
        {...opener}
        text={choices.find((choice) => choice.value === value)?.label}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <PickerSheet
        {...{ choices, value, read }}
        title={opener.label}
        visible={open}
        onClose={() => setOpen(false)}
        onChange={(chosen) => {
          setOpen(false);
          onChange(chosen);
        }}
      />
    </>
  );
}

/** A Select's props for a form's field that holds the id of one of these. */
export function namedField(
  { onChangeText, ...field }: ReturnType<Form<object>['field']>,
  from: readonly Named[] = [],
): Omit<SelectProps<string>, 'label'> {
  return {
    ...field,
    onChange: onChangeText,
    placeholder: i18next.t('kit:choose'),
    choices: choicesOf(from),
  };
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    justifyContent: 'center',
    gap: 6,
    borderWidth: 0,
    paddingLeft: 14,
    paddingRight: space.md,
  },
});
