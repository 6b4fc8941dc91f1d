import { isRejection, unsignedApprovers, type ApprovalDocument } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';
import { useMe } from '../../hooks';

/** What the status badge leaves unsaid: why it was rejected, or that this person's part is done. */
export function StatusCallout({ document }: { document: ApprovalDocument }): ReactElement | null {
  const { t } = useTranslation('approvals');
  const me = useMe();
  const rejection = document.signatures.find(isRejection);
  if (rejection) {
    const title = t('rejectedBy', { name: rejection.approverName });
    return <Callout title={title} message={rejection.reason ?? undefined} />;
  }
  if (document.status !== 'pending' || !document.signedIds.includes(me.id)) return null;
  const count = unsignedApprovers(document).length;
  return <Callout tone="good" glyph={Check} title={t('sign.othersLeft', { count })} />;
}
