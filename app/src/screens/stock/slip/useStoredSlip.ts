import { sameSlipContent, type Slip, type SlipContent } from '@sitehand/core';
import { useRef, useState } from 'react';
import { useOnScreen, useRead, useStoreDispatch } from '../../../hooks';
import { callApi } from '../../../redux/call-api';
import { refreshAfterWrite } from '../../../redux/reads';
import { useServices } from '../../../services';
import type { Answer, ApiFailure } from '../../../services/api';
import { mayHaveLanded } from '../../../utils/failures';

type Action = 'save' | 'post' | 'delete';

export type Setback =
  | { kind: 'failed'; action: Action; error: ApiFailure }
  | { kind: 'changed'; theirs: Slip }
  | { kind: 'gone' | 'unanswered' };

export interface StoredSlip {
  /** The version on the server that the form builds on. */
  base: Slip | undefined;
  posted: Slip | undefined;
  deleted: boolean;
  busy: Action | undefined;
  setback: Setback | undefined;
  save: (content: SlipContent) => Promise<void>;
  post: (content: SlipContent) => Promise<void>;
  remove: () => Promise<void>;
  /** The keeper has now seen a colleague's version, and may replace or post it. */
  buildOn: (theirs: Slip) => void;
}

const recheckEveryMs = 3000;

/** A slip's life on the server, where an answer can be lost and a colleague can get there first. */
export function useStoredSlip(opened: Slip | undefined): StoredSlip {
  const { device } = useServices();
  const dispatch = useStoreDispatch();
  // The id stays the same over retries, so that none can make a second slip.
  const [id, setId] = useState(() => opened?.id ?? device.newId());
  const [base, setBase] = useState(opened);
  const [deleted, setDeleted] = useState(false);
  const [busy, setBusy] = useState<Action>();
  const [setback, setSetback] = useState<Setback>();
  const underWay = useRef(false);
  const unansweredSaves = useRef<SlipContent[]>([]);
  const unanswered = setback?.kind === 'unanswered';
  const pollMs = useOnScreen() && unanswered ? recheckEveryMs : 0;
  const latest = useRead('getSlip', base && !deleted ? { id } : null, { pollMs }).data;

  function buildOn(slip: Slip): void {
    unansweredSaves.current = [];
    setBase(slip);
    setSetback(undefined);
  }

  function stumble(action: Action, { data, error }: Answer<Slip>): void {
    const standing = data ?? (error.slip as Slip | undefined);
    if (standing?.status === 'posted') return buildOn(standing);
    if (standing) return setSetback({ kind: 'changed', theirs: standing });
    if (!error || error.status === 401) return undefined;
    if (error.status === 404) {
      setBase(undefined);
      setId(device.newId());
      return setSetback({ kind: 'gone' });
    }
    // While the server stays silent, an earlier Post may still have gone through.
    const silent = error.status === 0 || mayHaveLanded(error);
    if (!(unanswered && silent)) setSetback({ kind: 'failed', action, error });
  }

  /** Gives the slip once the server holds exactly this content. */
  async function store(
    action: Action,
    content: SlipContent,
    revision = base?.revision,
  ): Promise<Slip | undefined> {
    const answer = await dispatch(
      revision
        ? callApi('updateSlip', { ...content, id, revision })
        : callApi('createSlip', { ...content, id }),
    );
    const standing = answer.data ?? (answer.error.slip as Slip | undefined);
    if (standing && sameSlipContent(standing, content)) {
      buildOn(standing);
      return standing;
    }
    if (
      standing?.status === 'draft' &&
      unansweredSaves.current.splice(0).some((own) => sameSlipContent(own, standing))
    ) {
      return store(action, content, standing.revision);
    }
    if (answer.error && mayHaveLanded(answer.error)) unansweredSaves.current.push(content);
    stumble(action, answer);
    return undefined;
  }

  async function post(content: SlipContent): Promise<void> {
    const slip = await store('post', content);
    if (slip?.status !== 'draft') return;
    const answer = await dispatch(callApi('postSlip', { id, revision: slip.revision }));
    if (answer.data) buildOn(answer.data);
    else if (mayHaveLanded(answer.error)) setSetback({ kind: 'unanswered' });
    else stumble('post', answer);
  }

  async function remove(): Promise<void> {
    const { error } = await dispatch(callApi('deleteSlip', { id, revision: base?.revision }));
    if (!error || error.status === 404) setDeleted(true);
    else stumble('delete', { error });
  }

  async function run(action: Action, work: () => Promise<unknown>): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(action);
    await work();
    dispatch(refreshAfterWrite('stock'));
    underWay.current = false;
    setBusy(undefined);
  }

  return {
    ...{ base, deleted, busy, setback, buildOn },
    posted: [base, latest].find((slip) => slip?.status === 'posted'),
    save: (content) => run('save', () => store('save', content)),
    post: (content) => run('post', () => post(content)),
    remove: () => run('delete', remove),
  };
}
