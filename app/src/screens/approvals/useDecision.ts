import { mayDecideDocument, type ApprovalDocument, type SigningAttempt } from '@sitehand/core';
import { useState } from 'react';
import { useMe, useNow, useWrite } from '../../hooks';
import type { Answer, ApiFailure } from '../../services/api';
import { useAttempt } from './useAttempt';

type Cover = 'sign' | 'reject' | 'pdf';

export interface Decision {
  /** What lies over the page. Phones show one such window at a time. */
  cover: Cover | undefined;
  setCover: (cover: Cover | undefined) => void;
  mayDecide: boolean;
  attempt: SigningAttempt | undefined;
  starting: boolean;
  /** Why Sign did not begin an attempt. */
  refusal: ApiFailure | undefined;
  sign: () => void;
  reject: (reason: string) => Promise<Answer<unknown>>;
}

export function useDecision(
  document: ApprovalDocument,
  show: (document: ApprovalDocument) => void,
): Decision {
  const [me, now] = [useMe(), useNow()];
  const [signing, rejecting] = [useWrite('signDocument'), useWrite('rejectDocument')];
  const [cover, setCover] = useState<Cover>();
  const [attempt, follow] = useAttempt(document, () => setCover((open) => open ?? 'sign'));
  // Only the answer to Sign was lost: the attempt itself has turned up.
  if (signing.error && attempt?.result === 'pending') {
    signing.clearError();
    setCover('sign');
  }

  async function sign(): Promise<void> {
    if (attempt?.result === 'pending') return setCover('sign');
    const { data } = await signing.send({ id: document.id });
    if (data) follow(data);
    setCover(data && 'sign');
  }

  async function reject(reason: string): Promise<Answer<unknown>> {
    const answer = await rejecting.send({ id: document.id, reason });
    if (answer.data) {
      show(answer.data);
      follow(undefined);
    }
    return answer;
  }

  return {
    ...{ cover, setCover, attempt, reject },
    mayDecide: mayDecideDocument(document, me.id, new Date(now)).ok,
    starting: signing.busy,
    refusal: signing.error,
    sign: () => void sign(),
  };
}
