import { useEffect, useState } from 'react';
import type { DraftFile, UploadState } from '../../components';
import { useSignedIn, useStoreDispatch } from '../../hooks';
import { draftFileChanged, type HeldFile } from '../../redux/request-drafts';
import { useServices } from '../../services';
import type { ApiFailure } from '../../services/api';
import { createUploader, type Attempts, type Uploader } from './uploader';

export interface Uploads extends Pick<Uploader, 'send' | 'retry'> {
  states: Partial<Record<string, UploadState>>;
  /** `number` counts the draft's files from 1. */
  failures: { file: DraftFile; number: number; error: ApiFailure }[];
  remove: (file: DraftFile) => void;
}

/** Uploads a draft's files while the person is still typing, so that Submit has little to wait for. */
export function useUploads(draftId: string, files: readonly HeldFile[]): Uploads {
  const { media } = useServices();
  const dispatch = useStoreDispatch();
  const signedIn = useSignedIn();
  const [attempts, setAttempts] = useState<Attempts>({});
  const [{ send, retry, drop, stop }] = useState(() =>
    createUploader(dispatch, draftId, setAttempts),
  );

  useEffect(() => void (signedIn && send()), [files.length, send, signedIn]);
  useEffect(() => stop, [stop]);

  function stateOf({ id, uploaded }: HeldFile): UploadState | undefined {
    const attempt = attempts[id];
    if (uploaded) return 'done';
    return typeof attempt === 'object' ? 'failed' : attempt;
  }

  return {
    send,
    retry,
    states: Object.fromEntries(files.map((file) => [file.id, stateOf(file)])),
    failures: files.flatMap((file, index) => {
      const error = attempts[file.id];
      return typeof error === 'object' ? { file, number: index + 1, error } : [];
    }),
    remove({ id: fileId, name }) {
      dispatch(draftFileChanged({ draftId, fileId, change: null }));
      drop(fileId);
      void media.files.remove(name);
    },
  };
}
