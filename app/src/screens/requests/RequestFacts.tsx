import { splitDescription, type RequestDetail } from '@sitehand/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, MediaGallery, RecordHeading, RowCard, Section } from '../../components';
import { useFacilityTime } from '../../hooks';
import { ApproverRow } from './ApproverRow';
import { requestTitle } from './request-text';
import { WeekStrip } from './WeekStrip';

export function RequestFacts({ request }: { request: RequestDetail }): ReactElement {
  const { t } = useTranslation('requests');
  const clock = useFacilityTime();
  const { type, description, leaveStart, leaveEnd, approver, events } = request;
  const rejection = events.find(({ status }) => status === 'rejected');

  return (
    <>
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
