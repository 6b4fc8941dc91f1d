import { isRejection, type ApprovalDocument } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, RowCard, StatusBadge, type Badge } from '../../components';
import { useFacilityTime, useMe } from '../../hooks';
import { statusBadge } from './looks';

export function Signers({ document }: { document: ApprovalDocument }): ReactElement {
  const { t } = useTranslation('approvals');
  const [time, me] = [useFacilityTime(), useMe()];
  const decisions = document.signatures.filter(
    (each) => each.result === 'signed' || isRejection(each),
  );
  const undecided: Badge =
    document.status === 'pending'
      ? { label: t('signers.waiting'), tone: 'warn' }
      : { label: t('signers.notSigned'), tone: 'neutral' };

  return (
    <RowCard>
      {document.approvers.map(({ id, fullName }) => {
        const decision = decisions.find(({ approverId }) => approverId === id);
        const badge = decision && statusBadge(isRejection(decision) ? 'rejected' : 'signed');
        const notes = [id === me.id && t('signers.you'), decision && time.dayAndTime(decision.at)];
        return (
          <ListRow
            key={id}
            leading={<Avatar name={fullName} size={36} />}
            title={fullName}
            subtitle={notes.filter(Boolean).join(' · ')}
            trailing={<StatusBadge {...(badge ?? undecided)} />}
          />
        );
      })}
    </RowCard>
  );
}
