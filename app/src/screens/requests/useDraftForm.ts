import { contract, mediaGoneCode, type Checked, type RequestDetail } from '@sitehand/core';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DraftFile } from '../../components';
import { useForm, useMe, useStoreDispatch, useStoreValue, useWrite, type Form } from '../../hooks';
import type { StackParams } from '../../navigation/routes';
import { draftFileChanged, draftSaved, type DraftFields } from '../../redux/request-drafts';
import { useServices } from '../../services';
import type { Answer, ApiFailure } from '../../services/api';
import { discardDraft, filesOfDraft, settleDraft } from './drafts';
import { useUploads, type Uploads } from './useUploads';

type Opening = StackParams['NewRequest'];

export interface DraftForm {
  form: Form<DraftFields & Pick<Opening, 'type'>>;
  /** Whether the phone holds a draft of it. */
  saved: boolean;
  files: readonly DraftFile[];
  addFiles: (added: DraftFile[]) => void;
  uploads: Uploads;
  failure: ApiFailure | undefined;
  /** Set once the server has the request. */
  sent: StackParams['Request'] | undefined;
  discard: () => void;
}

const blank = { locationText: '', description: '', leaveStart: '', leaveEnd: '' };

/** A request form that is saved on the phone at every change. */
export function useDraftForm({ type, draftId }: Opening): DraftForm {
  const { api, device } = useServices();
  const me = useMe();
  const dispatch = useStoreDispatch();
  const create = useWrite('createRequest');
  const [id] = useState(() => draftId ?? device.newId());
  const [sent, setSent] = useState<DraftForm['sent']>();
  const draft = useStoreValue((state) => state.requestDrafts.byId[id]);
  const files = draft?.files ?? [];
  const uploads = useUploads(id, files);

  async function send(input: Checked<'createRequest'>): Promise<Partial<Answer<RequestDetail>>> {
    if (!(await uploads.send())) return {};
    const mediaIds = dispatch(filesOfDraft(id)).map((file) => file.id);
    return create.send(input.type === 'leave' ? { ...input, id } : { ...input, id, mediaIds });
  }

  const form = useForm({
    schema: contract.createRequest.input,
    initialValues: { ...blank, facilityId: me.facility.id, ...draft?.fields, type },
    async onSubmit(input) {
      let answer = await send(input);
      if (answer.error?.code === mediaGoneCode) {
        // The server drops uploads after two days. They go again, under ids that nothing has taken.
        for (const fileId of answer.error.mediaIds as string[]) {
          const change = { id: device.newId(), uploaded: false };
          dispatch(draftFileChanged({ draftId: id, fileId, change }));
        }
        create.clearError();
        answer = await send(input);
      }
      if (answer.data) setSent({ id, ...dispatch(settleDraft(answer.data)) });
    },
  });

  function save(added: DraftFile[] = []): void {
    const { type, ...fields } = form.values;
    dispatch(draftSaved({ id, ownerId: me.id, type, fields, files: added, savedAt: api.now() }));
  }

  const [opened] = useState(form.values);
  const saveEdit = useEffectEvent(() => {
    save();
    create.clearError();
  });
  useEffect(() => {
    if (form.values !== opened) saveEdit();
  }, [form.values, opened]);

  return {
    ...{ form, files, uploads, sent },
    saved: !!draft,
    addFiles: save,
    failure: create.error,
    discard: () => dispatch(discardDraft(id)),
  };
}
