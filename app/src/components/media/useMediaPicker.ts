import { checkMediaSet, maxPhotos, type MediaKind } from '@sitehand/core';
import { useEffect, useRef, useState } from 'react';
import { i18next } from '../../i18n';
import { useServices } from '../../services';
import type { PickProblem, PickRequest } from '../../services/media';
import { keepForDraft, type DraftFile } from './draft-files';

interface Problem {
  message: string;
  /** Set where the phone's Settings can mend it. */
  openSettings?: () => void;
}

export interface MediaPicker {
  /** Whether the sheet of sources is open. */
  choosing: boolean;
  setChoosing: (choosing: boolean) => void;
  pick: (from: PickRequest['from'], kind: MediaKind) => Promise<void>;
  /** Whether the system's camera or gallery is open. */
  picking: boolean;
  /** Set while picked files are checked and compressed. A form waits for it before it submits. */
  preparing: { kind: MediaKind; progress: number } | undefined;
  cancel: () => void;
  /** Why the last pick, or a part of it, was not added. */
  problem: Problem | undefined;
  clearProblem: () => void;
}

/** Adds to a draft's files. `onAdd` gets the new ones, already kept on the phone. */
export function useMediaPicker(
  held: readonly DraftFile[],
  onAdd: (added: DraftFile[]) => void,
): MediaPicker {
  const services = useServices();
  const { capture, files } = services.media;
  const [choosing, setChoosing] = useState(false);
  const [picking, setPicking] = useState(false);
  const [preparing, setPreparing] = useState<MediaPicker['preparing']>();
  const [problem, setProblem] = useState<Problem>();
  const underWay = useRef<AbortController>(undefined);
  const newestOnAdd = useRef(onAdd);
  const heldKinds = held.map(({ kind }) => kind);

  useEffect(() => void (newestOnAdd.current = onAdd));
  useEffect(() => () => underWay.current?.abort(), []);

  function explain(cause: PickProblem | 'phone_full'): Problem {
    const message = i18next.t(`media:problem.${cause}`);
    const denied = cause === 'camera_denied' || cause === 'gallery_denied';
    return denied ? { message, openSettings: () => void capture.openSettings() } : { message };
  }

  /** One bad file does not cost the others. */
  async function prepare(
    kind: MediaKind,
    uris: string[],
    signal: AbortSignal,
  ): Promise<DraftFile[]> {
    const added: DraftFile[] = [];
    const onProgress = (progress: number): void =>
      void (signal.aborted || setPreparing({ kind, progress }));
    const report = (found: Problem): void => void (signal.aborted || setProblem(found));
    for (const [index, uri] of uris.entries()) {
      onProgress(index / uris.length);
      try {
        const room = checkMediaSet([...heldKinds, ...added.map(() => kind), kind]);
        const kept = room.ok
          ? await keepForDraft(services, kind, uri, { signal, onProgress })
          : room;
        if (kept.ok) added.push(kept.file);
        else report({ message: kept.message });
      } catch (error) {
        report(
          explain((error as { code?: string }).code === 'ENOSPC' ? 'phone_full' : 'unreadable'),
        );
      }
      await capture.release(uri);
    }
    return added;
  }

  function finish(): void {
    underWay.current = undefined;
    setPreparing(undefined);
  }

  async function pick(from: PickRequest['from'], kind: MediaKind): Promise<void> {
    if (underWay.current) return;
    const room = checkMediaSet([...heldKinds, kind]);
    setProblem(room.ok ? undefined : { message: room.message });
    if (!room.ok) return setChoosing(false);

    const { signal } = (underWay.current = new AbortController());
    const most = kind === 'photo' ? maxPhotos - held.length : 1;
    // The sheet waits under the picker: on iOS, one that is closing takes the picker with it.
    setPicking(true);
    const picked = await capture.pick({ from, kind, most });
    setPicking(false);
    setChoosing(false);
    if (picked.problem) setProblem(explain(picked.problem));

    const added = await prepare(kind, picked.uris, signal);
    if (signal.aborted) return added.forEach(({ name }) => void files.remove(name));
    finish();
    if (added.length > 0) newestOnAdd.current(added);
  }

  return {
    choosing,
    setChoosing,
    pick,
    picking,
    preparing,
    cancel() {
      underWay.current?.abort();
      finish();
    },
    problem,
    clearProblem: () => setProblem(undefined),
  };
}
