import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnounce } from '../../hooks';
import { usePalette, useScheme } from '../../themes';
import { Icon, type Glyph } from '../basics/Icon';
import { Column, flexible, Row } from '../basics/Layout';
import { Typography } from '../basics/Typography';
import { useFieldStyles } from './field-styles';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnounce(message);
  if (!message) return null;
  return (
    <Row role="alert">
      <Icon glyph={CircleAlert} size={16} color="bad" />
      <Typography variant="label" color="bad" style={flexible.grow}>
        {message}
      </Typography>
    </Row>
  );
}

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Typography variant="label" weight="medium" color="soft">
        {label}
      </Typography>
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <Typography variant="label" color="soft">
          {hint}
        </Typography>
      )}
    </Column>
  );
}

type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The themed text input, with no box around it. */
export function BareInput({ style, ...input }: BareInputProps): ReactElement {
  const styles = useFieldStyles();
  const colors = usePalette();
  return (
    <TextInput
      placeholderTextColor={colors.soft}
      cursorColor={colors.good}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      // It grows instead: iOS leaves a field that scrolls by itself under the keyboard.
      scrollEnabled={!input.multiline}
      style={[styles.input, input.multiline && styles.multiline, style]}
      {...input}
    />
  );
}

export interface FormFieldProps extends BareInputProps, LabelledProps {
  glyph?: Glyph;
  trailing?: ReactNode;
  /** Marks the field where the message stands elsewhere. */
  invalid?: boolean;
}

export function FormField({
  label,
  hint,
  error,
  glyph,
  trailing,
  invalid = !!error,
  onFocus,
  onBlur,
  ...input
}: FormFieldProps): ReactElement {
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          !!trailing && styles.withButton,
          focused && styles.focused,
          invalid && styles.invalid,
        ]}
      >
        {glyph && <Icon glyph={glyph} color="soft" />}
        <BareInput
          aria-label={label}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Labelled>
  );
}
