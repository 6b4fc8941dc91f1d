import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestType } from '@sitehand/core';
import type { DraftFile } from '../components';

/** What is typed into either form. Each leaves the other's fields alone. */
export type DraftFields = Record<
  'facilityId' | 'locationText' | 'description' | 'leaveStart' | 'leaveEnd',
  string
>;

export type HeldFile = DraftFile & { uploaded?: boolean };

export interface RequestDraft {
  /** Also the request's id on the server, so that a draft sent twice makes one request. */
  id: string;
  ownerId: string;
  type: RequestType;
  fields: DraftFields;
  files: HeldFile[];
  savedAt: number;
}

interface FileChange {
  draftId: string;
  fileId: string;
  /** Null removes the file. */
  change: Partial<HeldFile> | null;
}

interface DraftsState {
  byId: Record<string, RequestDraft>;
}

const initialState: DraftsState = { byId: {} };

/** A form that was only opened, or has been emptied again, leaves no draft. */
function keepUnlessBlank({ byId }: DraftsState, draft: RequestDraft): void {
  const { facilityId, ...typed } = draft.fields;
  if (draft.files.length > 0 || Object.values(typed).some((text) => text.trim())) {
    byId[draft.id] = draft;
  } else {
    delete byId[draft.id];
  }
}

/** Unlike other slices it outlives a sign-out: each person's drafts wait for their return. */
export const requestDrafts = createSlice({
  name: 'requestDrafts',
  initialState,
  reducers: {
    /** The files are added to those that the draft holds. */
    draftSaved(state, { payload: draft }: PayloadAction<RequestDraft>) {
      const held = state.byId[draft.id]?.files ?? [];
      keepUnlessBlank(state, { ...draft, files: [...held, ...draft.files] });
    },
    draftFileChanged(state, { payload: { draftId, fileId, change } }: PayloadAction<FileChange>) {
      const draft = state.byId[draftId];
      if (!draft) return;
      const files = change
        ? draft.files.map((file) => (file.id === fileId ? { ...file, ...change } : file))
        : draft.files.filter((file) => file.id !== fileId);
      keepUnlessBlank(state, { ...draft, files });
    },
    draftForgotten(state, { payload: id }: PayloadAction<string>) {
      delete state.byId[id];
    },
  },
});

export const { draftSaved, draftFileChanged, draftForgotten } = requestDrafts.actions;
