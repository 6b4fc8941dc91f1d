import { contract, type Input, type Output, type RouteName } from '@sitehand/core';
import type { Answer, CallOptions } from '../services/api';
import { noAnswer, notSent } from '../utils/failures';
import { selectOffline, serverTried } from './connection';
import { sessionEnded } from './session';
import type { Thunk } from './store';

const probeTimeoutMs = 2500;

/** Whether the server can be reached. It is asked only while it is thought to be out of reach. */
export const confirmOnline = (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
  if (selectOffline(getState())) {
    await dispatch(callApi('checkHealth', {}, { timeoutMs: probeTimeoutMs }));
  }
  return !selectOffline(getState());
};

/** Every call to the server goes through here, which keeps the online and sign-in states true. */
export const callApi =
  <Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    options?: CallOptions,
  ): Thunk<Promise<Answer<Output<Name>>>> =>
  async (dispatch, getState, { api }) => {
    const { session, connection } = getState();
    // A write into a known outage would leave the person unsure whether it arrived.
    const worthSending =
      contract[name].method === 'GET' ? connection.hasNetwork : await dispatch(confirmOnline());
    if (!worthSending) return { error: notSent() };

    const answer = await api.call(name, input, options);
    const status = answer.error?.status;
    if (!options?.signal?.aborted) dispatch(serverTried(status !== 0));

    const { user, turn } = getState().session;
    if (user?.id !== session.user?.id) return { error: noAnswer() };
    if (status === 401 && turn === session.turn) dispatch(sessionEnded());
    return answer;
  };
