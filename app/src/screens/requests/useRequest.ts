import {
  isRequestFinished,
  openRequestActions,
  type RequestAction,
  type RequestDetail,
} from '@sitehand/core';
import {
  useManagesUnit,
  useMe,
  useOnScreen,
  useRead,
  useStoreValue,
  useWrite,
  type Read,
} from '../../hooks';
import { selectOffline } from '../../redux/connection';
import type { Answer } from '../../services/api';

type Sent = Answer<RequestDetail>;

export interface RequestControls {
  read: Read<RequestDetail>;
  /** Whether the timeline can still move, and would be seen to. */
  live: boolean;
  /** What this person may do with the request as it stands. */
  actions: RequestAction[];
  reviewing: boolean;
  /** Why an action failed, where no open sheet says so. */
  failure: string | undefined;
  review: () => void;
  reject: (reason: string) => Promise<Sent>;
}

const pollMs = 10_000;

export function useRequest(id: string): RequestControls {
  const me = useMe();
  const offline = useStoreValue(selectOffline);
  const read = useRead('getRequest', { id }, { pollMs: useOnScreen() ? pollMs : 0 });
  const review = useWrite('reviewRequest');
  const reject = useWrite('rejectRequest');

  const request = read.data;
  const manages = useManagesUnit(request?.unitId);
  const actions = request ? openRequestActions(request, { id: me.id, manages }) : [];
  const tooLate = [review.error, reject.error].find((error) => error?.status === 409);

  function show(answer: Sent): Sent {
    if (answer.data) read.show(answer.data);
    return answer;
  }

  return {
    read,
    actions,
    live: !!request && !isRequestFinished(request) && !offline && !read.error,
    reviewing: review.busy,
    failure: (tooLate ?? (actions.includes('review') ? review.error : undefined))?.message,
    review: () => void review.send({ id }).then(show),
    reject: (reason) => reject.send({ id, reason }).then(show),
  };
}
