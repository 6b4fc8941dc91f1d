import { splitDescription, type RequestDetail } from '@sitehand/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Callout,
  ListRow,
  MediaGallery,
  RecordHeading,
  RowCard,
  Section,
} from '../../components';
import { useFacilityTime, useMe } from '../../hooks';
import { ApproverRow } from './ApproverRow';
import { requestTitle } from './request-text';
import { WeekStrip } from './WeekStrip';

export function RequestFacts({ request }: { request: RequestDetail }): ReactElement {
  const { t } = useTranslation('requests');
  const me = useMe();
  const clock = useFacilityTime();
  const { type, description, leaveStart, leaveEnd, requester, approver, events } = request;
  const rejection = events.find(({ status }) => status === 'rejected');

  return (
    <>
      {type === 'leave' && requester.id !== me.id && (
        <ListRow
          dense
          title={requester.fullName}
          subtitle={t('leave.asks')}
          leading={<Avatar name={requester.fullName} tone="away" />}
        />
      )}
      <RecordHeading
        title={requestTitle(request, clock.date())}
        facility={request.facility}
        locationText={request.locationText}
        description={type === 'leave' ? description : splitDescription(description).rest}
      />
      {rejection && (
        <Callout
          glyph={CircleX}
          title={t('detail.rejectedBy', { name: rejection.actor?.fullName })}
          message={rejection.note ?? ''}
        />
      )}
      <MediaGallery media={request.media} />
      {!!leaveStart && !!leaveEnd && <WeekStrip leaveStart={leaveStart} leaveEnd={leaveEnd} />}
      {approver && (
        <Section title={t('fields.approver')}>
          <RowCard>
            <ApproverRow approver={approver} />
          </RowCard>
        </Section>
      )}
    </>
  );
}
