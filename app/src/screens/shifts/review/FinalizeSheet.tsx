import { needsReview, type PlanReview, type ReviewDay } from '@sitehand/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet, DetailRow, RowCard } from '../../../components';
import { useWrite } from '../../../hooks';
import { space } from '../../../themes';
import { badgeLooks, monthName } from '../day-text';
import { Badges } from '../DayParts';
import { lapses } from './useReview';

interface FinalizeSheetProps {
  review: PlanReview;
  unitName: string;
  onClose: () => void;
}

export function FinalizeSheet({ review, unitName, onClose }: FinalizeSheetProps): ReactElement {
  const { t } = useTranslation('shifts');
  const finalizing = useWrite('finalizeShiftPlan');
  const countOf = (test: (day: ReviewDay) => boolean): number => review.days.filter(test).length;
  const missingOuts = countOf((day) => day.missingOut);
  const mismatched = countOf(needsReview);
  const others = countOf((day) => needsReview(day) && !lapses.some((lapse) => day[lapse]));
  const badges = [
    ...lapses.map((lapse) => ({
      badge: t(`badge.${lapse}`),
      tone: badgeLooks[lapse].tone,
      count: countOf((day) => day[lapse]),
    })),
    { badge: t('finalize.other'), tone: badgeLooks.longer.tone, count: others },
  ]
    .filter(({ count }) => count > 0)
    .map(({ tone, ...counted }) => ({ tone, label: t('badge.counted', counted) }));

  async function finalize(): Promise<void> {
    if (!(await finalizing.send({ id: review.id })).error) onClose();
  }

  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      glyph={Lock}
      title={t('finalize.title', { month: monthName(review.month) })}
      message={t('finalize.message', { unit: unitName })}
      error={finalizing.error?.message}
      cancelLabel={t('finalize.cancel')}
      confirm={{
        glyph: Lock,
        label: t('finalize.button'),
        busy: finalizing.busy,
        onPress: () => void finalize(),
      }}
    >
      <RowCard>
        <DetailRow label={t('finalize.shifts')} value={countOf((day) => day.kind === 'shift')} />
        <DetailRow
          label={t('finalize.transferred')}
          value={countOf((day) => day.source === 'attendance')}
        />
        <View style={badges.length > 0 && styles.badged}>
          <DetailRow label={t('finalize.mismatched')} value={mismatched || t('finalize.none')} />
          <Badges badges={badges} />
        </View>
        {missingOuts > 0 && <DetailRow label={t('finalize.missingOuts')} value={missingOuts} />}
        {review.undecidedLeave > 0 && (
          <DetailRow label={t('finalize.undecidedLeave')} value={review.undecidedLeave} />
        )}
      </RowCard>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ badged: { paddingBottom: space.md } });
