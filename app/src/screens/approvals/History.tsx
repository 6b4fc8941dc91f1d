import { isRejection, type ApprovalDocument, type SignatureRecord } from '@sitehand/core';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Timeline, type TimelineStep } from '../../components';
import { useFacilityTime } from '../../hooks';
import { attemptLooks, statusLooks } from './looks';

export function History({ document }: { document: ApprovalDocument }): ReactElement {
  const { t } = useTranslation('approvals');
  const time = useFacilityTime();

  function stepOf(record: SignatureRecord): TimelineStep {
    const { id: key, result, reason, approverName, at } = record;
    const step = { key, when: time.dayAndTime(at), detail: approverName };
    // A rejection's reason heads the page.
    if (isRejection(record))
      return { ...step, ...statusLooks.rejected, title: t('history.rejected') };
    return {
      ...step,
      ...attemptLooks[result],
      title: t(`history.${result === 'rejected' ? 'cancelled' : result}`),
      detail: [approverName, reason].filter(Boolean).join(' · '),
    };
  }

  const sent: TimelineStep = {
    key: 'sent',
    glyph: Send,
    tone: 'info',
    title: t('history.sent'),
    detail: document.submitter.fullName,
    when: time.dayAndTime(document.createdAt),
  };
  return (
    <Section title={t('history.title')}>
      <Timeline steps={[sent, ...document.signatures.map(stepOf)]} />
    </Section>
  );
}
