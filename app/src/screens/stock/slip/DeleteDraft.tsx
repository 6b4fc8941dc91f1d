import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextButton } from '../../../components';

export function DeleteDraft({ onDelete }: { onDelete: () => void }): ReactElement {
  const { t } = useTranslation('stock');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <TextButton label={t('delete.button')} color="bad" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        glyph={Trash2}
        tone="bad"
        title={t('delete.title')}
        message={t('delete.message')}
        confirm={{
          label: t('delete.confirm'),
          variant: 'danger',
          onPress() {
            setAsking(false);
            onDelete();
          },
        }}
      />
    </>
  );
}
