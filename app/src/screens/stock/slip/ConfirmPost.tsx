import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Footnote } from '../../../components';
import { slipLooks } from '../slip-looks';
import { LineList } from './LineList';
import type { SlipForm } from './useSlipForm';

const mostShown = 3;

/** Shows the quantities as they were understood, before they become permanent. */
export function ConfirmPost({
  form,
  content,
  confirming,
  warehouse,
  post,
  cancelPost,
}: SlipForm & { warehouse: string | undefined }): ReactElement | null {
  const { t } = useTranslation('stock');
  if (!content) return null;
  const { type, counterparty, lines } = content;
  return (
    <ConfirmSheet
      {...slipLooks[type]}
      visible={confirming}
      onClose={cancelPost}
      title={t('confirm.title')}
      message={t(`confirm.${type}`, { warehouse, counterparty })}
      confirm={{ label: t('confirm.post'), onPress: post }}
    >
      <LineList
        lines={form.values.lines
          .slice(0, mostShown)
          .map((line, index) => ({ ...line, ...lines[index] }))}
      />
      {lines.length > mostShown && (
        <Footnote text={t('confirm.more', { count: lines.length - mostShown })} />
      )}
    </ConfirmSheet>
  );
}
