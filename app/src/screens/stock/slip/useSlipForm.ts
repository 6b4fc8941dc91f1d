import {
  maxTitleLength,
  sameSlipContent,
  showQuantity,
  slipContentSchema,
  slipLinesSchema,
  typedText,
  type Product,
  type Slip,
  type SlipContent,
} from '@sitehand/core';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useForm, type Form } from '../../../hooks';
import { useServices } from '../../../services';
import { useQuantities } from '../useQuantities';
import { useStoredSlip, type StoredSlip } from './useStoredSlip';

export interface TypedLine {
  key: string;
  productId: string;
  product: Product;
  qty: string;
}

type Heading = Omit<SlipContent, 'lines'>;
export type SlipStart = Heading & { lines: Pick<TypedLine, 'product' | 'qty'>[] };
export type SlipValues = Heading & { lines: TypedLine[] };

export interface SlipForm extends Omit<StoredSlip, 'save' | 'post'> {
  form: Form<SlipValues>;
  /** What the form says, while all of it is valid. */
  content: SlipContent | undefined;
  unsaved: boolean;
  justSaved: boolean;
  confirming: boolean;
  /** Where the keeper should look: a line, or with no key the top. A new object each time. */
  sought: { key?: string } | undefined;
  addLine: (product: Product) => void;
  submit: (intent: 'save' | 'confirm') => void;
  post: () => void;
  cancelPost: () => void;
  takeOver: (theirs: Slip) => void;
}

export function useSlipForm(start: SlipStart | Slip): SlipForm {
  const { t } = useTranslation('stock');
  const { device } = useServices();
  const { mark } = useQuantities();
  const stored = useStoredSlip('id' in start ? start : undefined);
  const [step, setStep] = useState<'save' | 'confirm'>();
  const [sought, setSought] = useState<SlipForm['sought']>();

  function lineOf(product: Product, qty: string): TypedLine {
    return { key: device.newId(), productId: product.id, product, qty: showQuantity(qty, mark) };
  }

  function valuesOf({ type, warehouseId, counterparty, lines }: SlipStart): SlipValues {
    return {
      type,
      warehouseId,
      counterparty,
      lines: lines.map(({ product, qty }) => lineOf(product, qty)),
    };
  }

  const party = t(start.type === 'receipt' ? 'form.party.receipt' : 'form.unitOrPerson');
  const schema = useMemo(
    () =>
      slipContentSchema.extend({
        counterparty: typedText(party, maxTitleLength),
        lines: slipLinesSchema(mark),
      }),
    [mark, party],
  );
  const intent = useRef(step);
  const [initialValues] = useState(() => valuesOf(start));
  const form = useForm({
    schema,
    initialValues,
    async onSubmit(clean, { setFormikState }) {
      // A line that is added after a save should not begin life as an error.
      setFormikState((state) => ({ ...state, submitCount: 0 }));
      Keyboard.dismiss();
      setStep(intent.current);
      if (intent.current === 'save') await stored.save(clean);
    },
  });
  const { data: content, error } = schema.safeParse(form.values);
  const matchesBase = !!content && !!stored.base && sameSlipContent(content, stored.base);

  return {
    ...stored,
    ...{ form, content, sought },
    unsaved: !matchesBase && (form.dirty || 'id' in start),
    justSaved: step === 'save' && matchesBase && !stored.busy && !stored.setback,
    confirming: step === 'confirm',
    addLine(product) {
      const line = lineOf(product, '');
      void form.setFieldValue('lines', [...form.values.lines, line]);
      setSought({ key: line.key });
    },
    submit(wanted) {
      intent.current = wanted;
      form.submit();
      const [, lineIndex] = error?.issues[0]?.path ?? [];
      if (error) setSought({ key: form.values.lines[Number(lineIndex)]?.key });
    },
    post() {
      setStep(undefined);
      if (content) void stored.post(content);
    },
    cancelPost: () => setStep(undefined),
    takeOver(theirs) {
      stored.buildOn(theirs);
      form.resetForm({ values: valuesOf(theirs) });
    },
  };
}
