import { contract, type NewOrder, type WorkOrder } from '@sitehand/core';
import { useState } from 'react';
import { useForm, useMe, useWrite, type Form } from '../../hooks';
import { useServices } from '../../services';

interface NewOrderForm {
  form: Form<Record<keyof NewOrder, string>>;
  /** A failure that belongs to no single field. */
  failure: string | undefined;
  /** The number of an order that was made from what the form said before its last changes. */
  sentEarlier: string | undefined;
  created: boolean;
}

function isAsSent(order: WorkOrder, sent: NewOrder): boolean {
  return Object.entries(sent).every(
    ([name, value]) => (order[name as keyof NewOrder] ?? '') === value,
  );
}

export function useNewOrderForm(): NewOrderForm {
  const { device } = useServices();
  const { unit, managedUnits, facility } = useMe();
  const create = useWrite('createOrder');
  const [id] = useState(() => device.newId());
  const [created, setCreated] = useState(false);
  const [sentEarlier, setSentEarlier] = useState<string>();
  const usualUnit = managedUnits.find((each) => each.id === unit.id || managedUnits.length === 1);

  const form = useForm({
    schema: contract.createOrder.input,
    initialValues: {
      id,
      title: '',
      description: '',
      locationText: '',
      categoryId: '',
      unitId: usualUnit?.id ?? '',
      facilityId: facility.id,
    },
    async onSubmit(order, { setFieldError, setFieldValue }) {
      const { data, error } = await create.send(order);
      if (error?.field) setFieldError(error.field, error.message);
      if (!data || isAsSent(data, order)) return setCreated(!!data);

      // An answer was lost, and the manager went on editing. Leaving now would drop those edits.
      setSentEarlier(data.number);
      await setFieldValue('id', device.newId());
    },
  });
  return {
    form,
    created,
    sentEarlier,
    failure: create.error?.field ? undefined : create.error?.message,
  };
}
