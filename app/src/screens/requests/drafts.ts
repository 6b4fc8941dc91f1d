import { contract, type RequestDetail } from '@sitehand/core';
import { callApi } from '../../redux/call-api';
import {
  draftForgotten,
  draftSaved,
  type HeldFile,
  type RequestDraft,
} from '../../redux/request-drafts';
import type { Thunk } from '../../redux/store';

export const filesOfDraft =
  (id: string): Thunk<HeldFile[]> =>
  (_dispatch, getState) =>
    getState().requestDrafts.byId[id]?.files ?? [];

export const discardDraft =
  (id: string): Thunk<void> =>
  (dispatch, _getState, { media }) => {
    for (const { name } of dispatch(filesOfDraft(id))) void media.files.remove(name);
    dispatch(draftForgotten(id));
  };

function saysTheSame({ type, fields, files }: RequestDraft, request: RequestDetail): boolean {
  const { data } = contract.createRequest.input.safeParse({ ...fields, type });
  const idsOf = (items: { id: string }[]): string => items.map(({ id }) => id).join();
  return (
    !!data &&
    Object.entries(data).every(([name, value]) => request[name as keyof RequestDetail] === value) &&
    idsOf(files) === idsOf(request.media)
  );
}

/**
 * Ends the draft of a request that the server has. If an answer was lost and the person went on
 * editing, the server has the earlier version: their changes then stay, as a new draft.
 */
export const settleDraft =
  (request: RequestDetail): Thunk<{ changesKept: boolean }> =>
  (dispatch, getState, { device }) => {
    const draft = getState().requestDrafts.byId[request.id];
    if (!draft || saysTheSame(draft, request)) {
      dispatch(discardDraft(request.id));
      return { changesKept: false };
    }
    dispatch(draftSaved({ ...draft, id: device.newId() }));
    dispatch(draftForgotten(draft.id));
    return { changesKept: true };
  };

/** For a draft that turns up among the server's requests. */
export const settleArrivedDraft =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { data } = await dispatch(callApi('getRequest', { id }));
    if (data) dispatch(settleDraft(data));
  };
