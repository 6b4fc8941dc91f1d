import Building2 from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { FormField, MediaTray, namedField, Select, useMediaPicker } from '../../components';
import { useMe, useRead } from '../../hooks';
import { DraftPage } from './DraftPage';
import { UploadFailures } from './UploadFailures';
import type { DraftForm } from './useDraftForm';

/** Maintenance or support. */
export function ServiceForm({ draft }: { draft: DraftForm }): ReactElement {
  const { t } = useTranslation('requests');
  const { form, files, uploads } = draft;
  const { facility } = useMe();
  const facilities = useRead('listFacilities', {});
  const picker = useMediaPicker(files, draft.addFiles);
  const description = useRef<TextInput>(null);
  const locked = form.isSubmitting;
  const disabled = uploads.failures.length > 0 || !!picker.preparing;
  const problem = picker.problem?.message ?? uploads.failures[0]?.file.id;

  return (
    <DraftPage draft={draft} button={{ label: t('form.submit'), disabled }} problem={problem}>
      <Select
        {...namedField(form.field('facilityId'), facilities.data?.items ?? [facility])}
        label={t('fields.facility')}
        glyph={Building2}
      />
      <FormField
        {...form.field('locationText')}
        label={t('fields.location')}
        placeholder={t('form.locationPlaceholder')}
        glyph={MapPin}
        readOnly={locked}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => description.current?.focus()}
      />
      <FormField
        {...form.field('description')}
        ref={description}
        multiline
        label={t('fields.description')}
        placeholder={t(`types.${form.values.type}.prompt`)}
        readOnly={locked}
      />
      <MediaTray
        files={files}
        uploads={uploads.states}
        picker={picker}
        locked={locked}
        onRemove={uploads.remove}
      />
      <UploadFailures uploads={uploads} />
    </DraftPage>
  );
}
