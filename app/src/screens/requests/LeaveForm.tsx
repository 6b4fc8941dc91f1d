import { noApproverCode } from '@sitehand/core';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  FormField,
  Labelled,
  Remark,
  RowCard,
  Skeleton,
  TextButton,
} from '../../components';
import { useRead } from '../../hooks';
import { ApproverRow } from './ApproverRow';
import { DateFields } from './DateFields';
import { DraftPage } from './DraftPage';
import type { DraftForm } from './useDraftForm';
import { WeekStrip } from './WeekStrip';

export function LeaveForm({ draft }: { draft: DraftForm }): ReactElement {
  const { t } = useTranslation(['requests', 'kit']);
  const { form } = draft;
  const { leaveStart, leaveEnd } = form.values;
  const { data, error, reload } = useRead('getLeaveApprover', {});
  const approver = error?.code === noApproverCode ? undefined : data;

  /** The end keeps up with the start until it has been given a later day of its own. */
  function setStart(start: string): void {
    const end = leaveEnd === leaveStart || leaveEnd < start ? start : leaveEnd;
    void form.setValues({ ...form.values, leaveStart: start, leaveEnd: end });
  }

  const missing = error ? (
    <Callout
      tone={error.status === 0 ? 'warn' : 'bad'}
      title={error.status === 0 ? t('leave.approverOffline') : error.message}
      action={<TextButton label={t('kit:retry')} color="ink" onPress={() => void reload()} />}
    />
  ) : (
    <Skeleton heights={[64]} />
  );

  return (
    <DraftPage
      draft={draft}
      button={{ label: t('leave.submit'), disabled: !approver }}
      problem={approver ? undefined : error?.code}
    >
      <DateFields
        fields={[
          {
            label: t('fields.start'),
            value: leaveStart,
            error: form.errorAt('leaveStart'),
            onChange: setStart,
          },
          {
            label: t('fields.end'),
            value: leaveEnd,
            earliest: leaveStart,
            error: form.errorAt('leaveEnd'),
            onChange: form.field('leaveEnd').onChangeText,
          },
        ]}
      />
      {!!leaveStart && <WeekStrip leaveStart={leaveStart} leaveEnd={leaveEnd} />}
      <FormField
        {...form.field('description')}
        multiline
        label={t('fields.reason')}
        placeholder={t('types.leave.prompt')}
        readOnly={form.isSubmitting}
      />
      <Labelled label={t('fields.approver')}>
        {approver ? (
          <RowCard>
            <ApproverRow approver={approver} />
          </RowCard>
        ) : (
          missing
        )}
      </Labelled>
      {approver && <Remark glyph={Bell} text={t('leave.alertHint', { name: approver.fullName })} />}
    </DraftPage>
  );
}
