import { contract, type Input } from '@sitehand/core';
import { useState } from 'react';
import { useForm, useStoreDispatch, useStoreValue, type Form } from '../../hooks';
import { signIn } from '../../redux/sign-in';
import type { ApiFailure } from '../../services/api';

interface SignInForm {
  form: Form<Input<'signIn'>>;
  failure: ApiFailure | undefined;
  expired: boolean;
}

export function useSignInForm(): SignInForm {
  const dispatch = useStoreDispatch();
  const { status, user } = useStoreValue((state) => state.session);
  const [failure, setFailure] = useState<ApiFailure>();
  const form = useForm({
    schema: contract.signIn.input,
    initialValues: { username: user?.username ?? '', password: '' },
    async onSubmit(credentials) {
      setFailure(undefined);
      setFailure(await dispatch(signIn(credentials)));
    },
  });
  return { form, failure, expired: status === 'expired' };
}
