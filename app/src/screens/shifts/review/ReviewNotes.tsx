import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Remark } from '../../../components';
import { useFacilityTime } from '../../../hooks';
import { monthName } from '../day-text';
import type { UnitMonth } from '../usePlanChoice';
import type { Reviewing } from './useReview';

/** Why the list is empty, and what to do next. */
export function NoDays({
  review,
  filter,
  query,
  setFilter,
  setQuery,
  unitId,
  month,
}: Reviewing & UnitMonth): ReactElement {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();

  function clearFilters(): void {
    setFilter('mismatched');
    setQuery('');
  }

  if (!review?.days.length) {
    return (
      <EmptyState
        glyph={CalendarPlus}
        title={review ? t('review.noDays') : t('noPlan', { month: monthName(month) })}
        message={t('review.noPlanHint')}
        action={{
          label: t('plan.title'),
          onPress: () => navigation.navigate('PlanShifts', { unitId, month }),
        }}
      />
    );
  }
  if (query || filter !== 'mismatched') {
    return (
      <EmptyState
        glyph={SearchX}
        title={t('review.noMatch')}
        action={{ label: t('review.clearFilters'), onPress: clearFilters }}
      />
    );
  }
  return (
    <EmptyState
      glyph={CalendarCheck}
      tone="good"
      title={t('review.allMatch')}
      message={t('review.allMatchHint')}
      action={{ label: t('review.showAll'), onPress: () => setFilter('all') }}
    />
  );
}

/** Under the list: why some days cannot be selected, and why Finalize is not offered yet. */
export function ReviewHints({
  shown,
  opensAt,
}: Pick<Reviewing, 'shown'> & { opensAt?: string | null }): ReactElement {
  const { t } = useTranslation('shifts');
  const clock = useFacilityTime();
  const when = opensAt && clock.local(opensAt).format('D MMMM, HH:mm');
  return (
    <Column gap="sm">
      {shown.some((day) => day.absent) && <Remark glyph={Info} text={t('review.absentHint')} />}
      {shown.some((day) => day.missingOut) && (
        <Remark glyph={Info} text={t('review.missingOutHint')} />
      )}
      {!!when && <Remark glyph={Lock} text={t('review.notOver', { when })} />}
    </Column>
  );
}
