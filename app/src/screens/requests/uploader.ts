import { uploadDraftFile } from '../../components';
import { draftFileChanged, type HeldFile } from '../../redux/request-drafts';
import type { Dispatch } from '../../redux/store';
import type { ApiFailure } from '../../services/api';
import { filesOfDraft } from './drafts';

/** By file id: the fraction sent so far, or why it failed. */
export type Attempts = Partial<Record<string, number | ApiFailure>>;

export interface Uploader {
  /** Uploads each file that has neither arrived nor failed. Says whether all have now arrived. */
  send: () => Promise<boolean>;
  retry: (fileIds: string[]) => void;
  drop: (fileId: string) => void;
  stop: () => void;
}

/** Sends a draft's files one at a time, so that on poor Wi-Fi each one finishes as early as it can. */
export function createUploader(
  dispatch: Dispatch,
  draftId: string,
  onChange: (attempts: Attempts) => void,
): Uploader {
  let attempts: Attempts = {};
  let running: Promise<boolean> | undefined;
  let current: { fileId: string; call: AbortController } | undefined;
  let stopped = false;

  const unsent = (): HeldFile[] => dispatch(filesOfDraft(draftId)).filter((file) => !file.uploaded);
  const next = (): HeldFile | undefined => unsent().find(({ id }) => attempts[id] === undefined);

  function note(fileId: string, attempt: Attempts[string]): void {
    attempts = { ...attempts, [fileId]: attempt };
    onChange(attempts);
  }

  async function upload(file: HeldFile): Promise<void> {
    const { fileId, call } = (current = { fileId: file.id, call: new AbortController() });
    const onProgress = (sent: number): void => void (current?.call === call && note(fileId, sent));
    onProgress(0);
    const { error } = await dispatch(uploadDraftFile(file, { signal: call.signal, onProgress }));
    current = undefined;
    if (!error) dispatch(draftFileChanged({ draftId, fileId, change: { uploaded: true } }));
    // An ended sign-in is no fault of the file's, which goes again after the next one.
    stopped ||= error?.status === 401;
    note(fileId, stopped || call.signal.aborted ? undefined : error);
  }

  async function uploadAll(): Promise<boolean> {
    for (let file = next(); file && !stopped; file = next()) await upload(file);
    return unsent().length === 0;
  }

  function send(): Promise<boolean> {
    stopped = false;
    return (running ??= uploadAll().finally(() => (running = undefined)));
  }

  return {
    send,
    retry(fileIds) {
      for (const fileId of fileIds) note(fileId, undefined);
      void send();
    },
    drop(fileId) {
      if (current?.fileId === fileId) current.call.abort();
    },
    stop() {
      stopped = true;
      current?.call.abort();
    },
  };
}
