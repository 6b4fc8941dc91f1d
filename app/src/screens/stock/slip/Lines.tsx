import { planPosting, readQuantity } from '@sitehand/core';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components';
import { useQuantities } from '../useQuantities';
import { QuantityLine } from './QuantityLine';
import { useOnHand } from './useOnHand';
import type { SlipForm, TypedLine } from './useSlipForm';

export function Lines({ form, sought }: Pick<SlipForm, 'form' | 'sought'>): ReactElement {
  const { t } = useTranslation('stock');
  const { mark, number } = useQuantities();
  const {
    values: { type, warehouseId, lines },
    setValues,
  } = form;
  const productIds = lines.map(({ productId }) => productId);
  const onHand = useOnHand(warehouseId, productIds);

  // A warning only. These figures may be old, so the server decides.
  const understood = lines.map(({ product, qty }) => {
    const reading = readQuantity(qty, mark);
    return { product, qty: reading.ok ? reading.qty : '0' };
  });
  const plan = planPosting(type, understood, onHand);

  function shortageAt(index: number): string | undefined {
    const short = plan.ok ? undefined : plan.lines.find(({ line }) => line === index + 1);
    if (!short || !onHand[short.productId]) return undefined;
    if (short.onHand === '0') return t('form.noneOnHand');
    return t(short.requested === understood[index]?.qty ? 'form.tooMany' : 'form.tooManyTogether', {
      onHand: number(short.onHand),
      requested: number(short.requested),
    });
  }

  const replace = useCallback(
    (key: string, others: TypedLine[]) =>
      void setValues((values) => ({
        ...values,
        lines: values.lines.flatMap((line) => (line.key === key ? others : line)),
      })),
    [setValues],
  );

  return (
    <Section
      title={t('form.lines')}
      aside={lines.length > 0 && t('products', { count: new Set(productIds).size })}
    >
      {lines.map((line, index) => (
        <QuantityLine
          key={line.key}
          line={line}
          position={index + 1}
          onHand={onHand[line.productId]}
          error={form.errorAt(`lines.${index}.qty`) ?? shortageAt(index)}
          sought={sought?.key === line.key ? sought : undefined}
          onReplace={replace}
        />
      ))}
    </Section>
  );
}
