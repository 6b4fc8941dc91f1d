import type { PlanHead } from '@sitehand/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, choicesOf, Column, Row, Select, StatusBadge } from '../../components';
import { useCramped, useFacilityTime, useLargeText, useMe } from '../../hooks';
import { calendarDay } from '../../utils/facility-time';
import type { PlanChoice } from './usePlanChoice';

export function PlanChooser({ unit, month, months, planOf, choose }: PlanChoice): ReactElement {
  const { t } = useTranslation('shifts');
  const [cramped, stacked] = [useCramped(), useLargeText()];
  const monthFormat = cramped ? 'MMM YYYY' : 'MMMM YYYY';
  const Line = stacked ? Column : Row;
  return (
    <Line gap="sm">
      <Column grow={!stacked}>
        <Select
          variant="pill"
          label={t('unit')}
          choices={choicesOf(useMe().managedUnits)}
          value={unit.id}
          onChange={(unitId) => unitId !== unit.id && choose({ unitId, month })}
        />
      </Column>
      {/* On a narrow phone the month takes only what it needs, to leave room for the unit's name. */}
      <Column grow={!cramped && !stacked}>
        <Select
          variant="pill"
          label={t('month')}
          choices={months.map((value) => ({
            value,
            label: calendarDay(value).format(monthFormat),
            detail: t(`status.${planOf(value)?.status ?? 'none'}`),
          }))}
          value={month}
          onChange={(other) => other !== month && choose({ unitId: unit.id, month: other })}
        />
      </Column>
    </Line>
  );
}

export function PlanStatus({ status }: Pick<PlanHead, 'status'>): ReactElement {
  const label = useTranslation('shifts').t(`status.${status}`);
  if (status === 'draft') return <StatusBadge label={label} tone="neutral" />;
  return <StatusBadge label={label} tone="good" glyph={Lock} />;
}

export function LockedNotice({ plan }: { plan: PlanHead }): ReactElement | null {
  const { t } = useTranslation('shifts');
  const clock = useFacilityTime();
  if (!plan.finalizedAt) return null;
  const date = clock.local(plan.finalizedAt).format('D MMMM YYYY');
  return (
    <Callout
      tone="good"
      glyph={Lock}
      title={t('locked.title')}
      message={t('locked.message', { name: plan.finalizedByName, date })}
    />
  );
}
