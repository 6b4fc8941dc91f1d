import { contract, type NewOrder } from '@sitehand/core';
import { useState } from 'react';
import { useForm, useMe, useWrite, type Form } from '../../hooks';
import { useServices } from '../../services';

interface NewOrderForm {
  form: Form<Record<keyof NewOrder, string>>;
  /** A failure that belongs to no single field. */
  failure: string | undefined;
  created: boolean;
}

export function useNewOrderForm(): NewOrderForm {
  const { device } = useServices();
  const { unit, managedUnits, facility } = useMe();
  const create = useWrite('createOrder');
  const [id] = useState(() => device.newId());
  const [created, setCreated] = useState(false);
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
    async onSubmit(order, { setFieldError }) {
      const { error } = await create.send(order);
      if (error?.field) setFieldError(error.field, error.message);
      setCreated(!error);
    },
  });
  return { form, created, failure: create.error?.field ? undefined : create.error?.message };
}
