import { mayFinalizePlan, personDayKey, type ReviewDay } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  Page,
  PageHeader,
  PageList,
  SearchField,
  searchFromCount,
  Segments,
} from '../../../components';
import { useCramped, useLargeText, useNow } from '../../../hooks';
import { LockedNotice, PlanChooser, PlanStatus } from '../PlanChooser';
import { usePlanChoice, type UnitMonth } from '../usePlanChoice';
import { DaySheet } from './DaySheet';
import { FinalizeSheet } from './FinalizeSheet';
import { MismatchCard } from './MismatchCard';
import { NoDays, ReviewHints } from './ReviewNotes';
import { Totals } from './Totals';
import { TransferBar } from './TransferBar';
import { useReview } from './useReview';

const segments = ['mismatched', 'all'] as const;

export function ReviewPlanScreen(): ReactElement {
  const { t } = useTranslation('shifts');
  const choice = usePlanChoice('review');
  const reviewing = useReview(choice);
  const [now, largeText, cramped] = [useNow(), useLargeText(), useCramped()];
  // The last day's sheet stays mounted, so that a stray tap beside it loses no half-written note.
  const [detail, setDetail] = useState<{ day: ReviewDay; visible: boolean }>();
  const openDay = useCallback((day: ReviewDay) => setDetail({ day, visible: true }), [setDetail]);
  const [finalizing, setFinalizing] = useState(false);
  const [transferred, setTransferred] = useState(0);
  const { read, review, filter, setFilter, nameOf, shown } = reviewing;
  const address = { unitId: choice.unit.id, month: choice.month };
  const isDraft = review?.status === 'draft';

  function open(other: UnitMonth): void {
    setTransferred(0);
    reviewing.select([]);
    reviewing.setQuery('');
    choice.choose(other);
  }

  function askToFinalize(): void {
    // Chosen for good, or the screen would move on from last month once that is no draft.
    open(address);
    setFinalizing(true);
    void read.reload();
  }

  const finalizeButton = review && mayFinalizePlan(review, now).ok && (
    <Button
      small
      variant="outline"
      label={t(cramped && !largeText ? 'finalize.short' : 'finalize.button')}
      onPress={askToFinalize}
    />
  );
  const summary = review && (
    <>
      {largeText && finalizeButton}
      <LockedNotice plan={review} />
      <Totals days={review.days} filter={filter} onFilter={setFilter} />
      <Segments
        label={t('review.show')}
        choices={segments.map((value) => ({ value, label: t(`review.${value}`) }))}
        value={filter === 'all' ? filter : 'mismatched'}
        onChange={setFilter}
      />
      {review.people.length >= searchFromCount && (
        <SearchField
          placeholder={t('findPerson')}
          value={reviewing.query}
          onChangeText={reviewing.setQuery}
        />
      )}
      {transferred > 0 && (
        <Callout tone="good" glyph={Check} title={t('transfer.done', { count: transferred })} />
      )}
    </>
  );

  return (
    <Page>
      <PageHeader title={t('review.title')}>
        {(!largeText && finalizeButton) || (review && <PlanStatus status={review.status} />)}
      </PageHeader>
      <PageList
        read={read}
        items={shown}
        keyOf={personDayKey}
        renderItem={(day) => (
          <MismatchCard
            day={day}
            name={nameOf(day)}
            selected={isDraft ? reviewing.isSelected(day) : undefined}
            onToggle={reviewing.toggle}
            onOpen={openDay}
          />
        )}
        header={
          <>
            <PlanChooser {...choice} choose={open} />
            {summary}
          </>
        }
        empty={<NoDays {...reviewing} {...address} />}
        footer={
          isDraft ? (
            <ReviewHints shown={shown} opensAt={finalizeButton ? null : review.overAt} />
          ) : undefined
        }
      />
      {isDraft && <TransferBar {...reviewing} planId={review.id} onDone={setTransferred} />}
      {review && detail && (
        <DaySheet
          key={`${personDayKey(detail.day)} ${detail.day.note}`}
          {...detail}
          plan={review}
          name={nameOf(detail.day)}
          onClose={() => setDetail({ ...detail, visible: false })}
        />
      )}
      {isDraft && finalizing && (
        <FinalizeSheet
          review={review}
          unitName={choice.unit.name}
          onClose={() => setFinalizing(false)}
        />
      )}
    </Page>
  );
}
