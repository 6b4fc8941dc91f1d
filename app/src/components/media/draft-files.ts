import {
  checkMediaSize,
  checkVideoLength,
  emptyMediaFile,
  type Media,
  type MediaKind,
  type Ruling,
} from '@sitehand/core';
import { i18next } from '../../i18n';
import { callApi } from '../../redux/call-api';
import type { Thunk } from '../../redux/store';
import type { Services } from '../../services';
import type { Answer, CallOptions } from '../../services/api';
import type { CompressOptions } from '../../services/media';

/** A file that the phone keeps for a draft. Plain data, fit to store. */
export interface DraftFile extends Pick<Media, 'kind' | 'durationS'> {
  /** Also its id on the server, so that an upload sent twice is stored once. */
  id: string;
  /** Its name among the kept files. */
  name: string;
}

// The iOS player goes by a local file's extension.
const extensions: Record<MediaKind, string> = { photo: 'jpg', video: 'mp4' };

/** Holds a picked file to the limits, compresses it if it is a video, and keeps it. */
export async function keepForDraft(
  { media: { capture, files }, device }: Services,
  kind: MediaKind,
  picked: string,
  compression: CompressOptions,
): Promise<Ruling<{ file: DraftFile }>> {
  if ((await capture.sizeOf(picked)) === 0) return emptyMediaFile;
  let [uri, durationS]: [string, number | null] = [picked, null];
  if (kind === 'video') {
    const length = checkVideoLength(await capture.secondsOf(picked));
    if (!length.ok) return length;
    [uri, durationS] = [await capture.compressVideo(picked, compression), length.durationS];
  }
  try {
    const size = checkMediaSize(kind, await capture.sizeOf(uri));
    if (!size.ok) return size;
    const id = device.newId();
    const name = `${id}.${extensions[kind]}`;
    await files.keep(uri, name);
    return { ok: true, file: { id, name, kind, durationS } };
  } finally {
    if (uri !== picked) await capture.release(uri);
  }
}

export const uploadDraftFile =
  ({ id, name }: DraftFile, options?: CallOptions): Thunk<Promise<Answer<Media>>> =>
  async (dispatch, _getState, { media }) => {
    const file = await media.files.partOf(name);
    if (file) return dispatch(callApi('uploadMedia', { id }, { ...options, file }));
    return { error: { status: 422, code: 'file_gone', message: i18next.t('media:problem.gone') } };
  };
