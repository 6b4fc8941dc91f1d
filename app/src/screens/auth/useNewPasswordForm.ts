import { contract } from '@sitehand/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useForm, useWrite, type Form } from '../../hooks';

interface NewPasswordForm {
  form: Form<{ current: string; next: string; again: string }>;
  /** A failure that belongs to no single field. */
  failure: string | undefined;
  changed: boolean;
}

export function useNewPasswordForm(): NewPasswordForm {
  const { t } = useTranslation('auth');
  const change = useWrite('changePassword');
  const [changed, setChanged] = useState(false);
  const form = useForm({
    schema: contract.changePassword.input
      .extend({ again: z.string().normalize('NFC') })
      .refine(({ next, again }) => next === again, {
        path: ['again'],
        error: t('password.differs'),
      }),
    initialValues: { current: '', next: '', again: '' },
    async onSubmit({ current, next }, { setFieldError }) {
      const { error } = await change.send({ current, next });
      if (error?.field) setFieldError(error.field, error.message);
      setChanged(!error);
    },
  });
  return { form, changed, failure: change.error?.field ? undefined : change.error?.message };
}
