import type { RequestScope, RequestSummary } from '@sitehand/core';
import { useEffect } from 'react';
import {
  useMe,
  useOnScreen,
  usePagedRead,
  useStoreDispatch,
  useStoreValue,
  type Read,
} from '../../hooks';
import type { RequestDraft } from '../../redux/request-drafts';
import { settleArrivedDraft } from './drafts';

interface RequestList {
  read: Read<unknown>;
  /** My own list starts with my drafts, which show with no connection too. */
  items: (RequestDraft | RequestSummary)[];
}

export function useRequestList(scope: RequestScope): RequestList {
  const me = useMe();
  const dispatch = useStoreDispatch();
  const onScreen = useOnScreen();
  const read = usePagedRead('listRequests', { scope });
  // While a form covers the list, a keystroke there need not draw it again.
  const everyDraft = useStoreValue(
    (state) => state.requestDrafts.byId,
    (before, after) => before === after || !onScreen,
  );

  const requests = read.data?.items ?? [];
  const hasArrived = (draft: RequestDraft): boolean => requests.some(({ id }) => id === draft.id);
  const drafts = Object.values(everyDraft)
    .filter(({ ownerId }) => scope === 'mine' && ownerId === me.id)
    .sort((a, b) => b.savedAt - a.savedAt);
  const arrivedId = drafts.find(hasArrived)?.id;

  useEffect(() => {
    if (onScreen && arrivedId) void dispatch(settleArrivedDraft(arrivedId));
  }, [arrivedId, dispatch, onScreen, read.savedAt]);

  return { read, items: [...drafts.filter((draft) => !hasArrived(draft)), ...requests] };
}
