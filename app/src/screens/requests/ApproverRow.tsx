import type { LeaveApprover } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../components';

export function ApproverRow({ approver }: { approver: LeaveApprover }): ReactElement {
  const { t } = useTranslation('requests');
  const { fullName, role, unitName } = approver;
  return (
    <ListRow
      title={fullName}
      subtitle={t(`leave.roles.${role}`, { unitName })}
      leading={<Avatar name={fullName} tone="good" />}
    />
  );
}
