import type { ApprovalDocument, SigningAttempt } from '@sitehand/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnScreen, useRead, useStoreDispatch } from '../../hooks';
import { callApi } from '../../redux/call-api';
import { refreshAfterWrite } from '../../redux/reads';
import type { Thunk } from '../../redux/store';
import { wait } from '../../utils/wait';
import { useServices } from '../../services';

const pollMs = 1000;

/** Keeps the lists and Home's count true when the person leaves before the result. */
const refreshOnceEnded =
  ({ txn }: SigningAttempt): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    while (getState().session.status === 'active') {
      const { data } = await dispatch(callApi('getSignature', { txn }));
      if (data?.result !== 'pending') return void dispatch(refreshAfterWrite('approvals'));
      await wait(2 * pollMs);
    }
  };

/** This person's latest attempt on the document, followed until it ends. */
export function useAttempt(
  document: ApprovalDocument,
  onEnd: () => void,
): [SigningAttempt | undefined, (attempt: SigningAttempt | undefined) => void] {
  const { api } = useServices();
  const dispatch = useStoreDispatch();
  const [attempt, follow] = useState<SigningAttempt>();
  const waiting = attempt?.result === 'pending';
  const { data: polled } = useRead('getSignature', waiting ? { txn: attempt.txn } : null, {
    save: false,
    pollMs: useOnScreen() ? pollMs : 0,
  });

  // It was begun before this screen opened, or the answer to Sign was lost.
  const found = document.attempt;
  const knownUntil = attempt ? Date.parse(attempt.expiresAt) : api.now();
  if (found && Date.parse(found.expiresAt) > knownUntil) follow(found);
  else if (waiting && polled && polled.result !== 'pending') follow(polled);

  const endedTxn = waiting ? undefined : attempt?.txn;
  const announceEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (!endedTxn) return;
    dispatch(refreshAfterWrite('approvals'));
    announceEnd();
  }, [dispatch, endedTxn]);

  const onLeave = useEffectEvent(() => void (waiting && dispatch(refreshOnceEnded(attempt))));
  useEffect(() => () => onLeave(), []);

  return [attempt, follow];
}
