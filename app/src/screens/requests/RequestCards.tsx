import { useNavigation } from '@react-navigation/native';
import { excerpt, type RequestSummary } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components';
import { useFacilityTime } from '../../hooks';
import type { RequestDraft } from '../../redux/request-drafts';
import { requestBadge, requestTitle, typeLooks } from './request-text';

export function DraftCard({ draft }: { draft: RequestDraft }): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const clock = useFacilityTime();
  const { id: draftId, type, fields, savedAt } = draft;
  return (
    <SummaryCard
      glyph={typeLooks[type].glyph}
      kind={t(`types.${type}.name`)}
      badge={requestBadge('draft')}
      title={
        requestTitle(fields, clock.date()) || fields.locationText.trim() || t('draft.untitled')
      }
      detail={t('draft.where')}
      aside={clock.brief(savedAt)}
      onPress={() => navigation.navigate('NewRequest', { type, draftId })}
    />
  );
}

interface RequestCardProps {
  request: RequestSummary;
  /** Says who asked, in a list that is not one person's. */
  named: boolean;
}

export function RequestCard({ request, named }: RequestCardProps): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const clock = useFacilityTime();
  const { id, type, status, requester, locationText, approver, latestNote } = request;

  function detail(): string {
    if (named) return [requester.fullName, locationText].filter(Boolean).join(' · ');
    if (status === 'converted') return t('list.nowOrder', { number: request.workOrderNumber });
    if (latestNote && (status === 'rejected' || status === 'done')) return excerpt(latestNote);
    return approver ? t('list.approver', { name: approver.fullName }) : (locationText ?? '');
  }

  return (
    <SummaryCard
      glyph={typeLooks[type].glyph}
      kind={t(`types.${type}.name`)}
      badge={requestBadge(status)}
      title={requestTitle(request, clock.date())}
      detail={detail()}
      aside={clock.brief(request.createdAt)}
      onPress={() => navigation.navigate('Request', { id })}
    />
  );
}
