import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View, type TextInput } from 'react-native';
import { BareInput, Column, FieldError, RoundButton, Row, Typography } from '../../../components';
import { fonts, radius, size, space, themedStyles } from '../../../themes';
import { useQuantities } from '../useQuantities';
import type { TypedLine } from './useSlipForm';

interface QuantityLineProps {
  line: TypedLine;
  position: number;
  onHand: string | undefined;
  error: string | undefined;
  /** Each new object puts the cursor in the quantity. */
  sought: object | undefined;
  /** Gives the changed line, or none to remove it. */
  onReplace: (key: string, lines: TypedLine[]) => void;
}

const digitWidth = 9;

// A keystroke draws one line again, not two hundred.
export const QuantityLine = memo(function QuantityLine({
  line,
  position,
  onHand,
  error,
  sought,
  onReplace,
}: QuantityLineProps) {
  const { t } = useTranslation('stock');
  const styles = useStyles();
  const { amount } = useQuantities();
  // Text stops at twice its size, and an iPhone's setting does not.
  const fontScale = Math.min(2, useWindowDimensions().fontScale);
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const { name, code, unit } = line.product;
  // The field grows with its figure: a digit out of sight could be posted unseen.
  const width = Math.max(4, line.qty.length + 1) * digitWidth * fontScale;

  useEffect(() => {
    if (sought) input.current?.focus();
  }, [sought]);

  return (
    <View style={[styles.card, !!error && styles.refused]}>
      <Row style={styles.wrapping}>
        <Row gap="md" style={[styles.product, { flexBasis: 104 * fontScale }]}>
          <Typography variant="label" color="soft">
            {position}
          </Typography>
          <Column grow>
            <Typography weight="medium">{name}</Typography>
            <Typography variant="label" color="soft">
              {onHand ? t('form.onHand', { amount: amount(onHand, unit) }) : code}
            </Typography>
          </Column>
        </Row>
        <View style={styles.controls}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => input.current?.focus()}
            style={[styles.field, focused && styles.focused, !!error && styles.refused]}
          >
            <BareInput
              ref={input}
              aria-label={t('form.quantity', { line: position, name })}
              inputMode="decimal"
              placeholder="0"
              selectTextOnFocus
              value={line.qty}
              onChangeText={(qty) => onReplace(line.key, [{ ...line, qty }])}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
              style={[styles.figure, { flexBasis: width, width }]}
            />
            <Typography variant="label" color="soft" numberOfLines={1} style={styles.unit}>
              {unit}
            </Typography>
          </Pressable>
          <RoundButton
            variant="bare"
            glyph={Trash2}
            label={t('form.remove', { line: position, name })}
            onPress={() => onReplace(line.key, [])}
          />
        </View>
      </Row>
      <FieldError message={error} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  product: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, marginRight: -space.md },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  // On a phone, a child that may grow widens its parents to the whole row.
  figure: { flexGrow: 0, flexShrink: 1, fontFamily: fonts.bold, textAlign: 'right' },
  unit: { minWidth: space.xl, maxWidth: 72 },
  focused: { borderColor: colors.good },
  refused: { borderColor: colors.bad },
}));
