import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  DiscardSheet,
  LeaveGuard,
  Page,
  PageHeader,
  PinnedCallout,
  Unhurried,
} from '../../../components';
import { useLargeText } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { space } from '../../../themes';
import { LockedNotice, PlanChooser, PlanStatus } from '../PlanChooser';
import { usePlanChoice, type UnitMonth } from '../usePlanChoice';
import { SaveBar } from './SaveBar';
import { useRoster } from './useRoster';
import { useWeek } from './useWeek';
import { WeekGrid } from './WeekGrid';
import { WeekHeader } from './WeekHeader';

export function PlanShiftsScreen({ route }: ScreenProps<'PlanShifts'>): ReactElement {
  const { t } = useTranslation('shifts');
  const choice = usePlanChoice('plan', route.params);
  const roster = useRoster(choice);
  const week = useWeek(choice.month, route.params?.date);
  const largeText = useLargeText();
  const [wanted, setWanted] = useState<UnitMonth>();
  const { plan, refusal, unsaved } = roster;

  function open(other: UnitMonth): void {
    setWanted(undefined);
    roster.discard();
    choice.choose(other);
  }

  const controls = (
    <Column gap="md">
      <PlanChooser {...choice} choose={unsaved ? setWanted : open} />
      {plan && <LockedNotice plan={plan} />}
      {plan && <WeekHeader {...week} month={choice.month} />}
    </Column>
  );

  return (
    <Page>
      <Unhurried>
        <PageHeader title={t('plan.title')}>
          {plan && <PlanStatus status={plan.status} />}
        </PageHeader>
        {!largeText && <View style={styles.controls}>{controls}</View>}
        <WeekGrid
          roster={roster}
          month={choice.month}
          week={week.days}
          initialQuery={route.params?.personName}
          header={largeText && controls}
        />
        {!!refusal && <PinnedCallout title={t('plan.notSaved')} message={refusal} />}
        {plan?.status === 'draft' && (
          <SaveBar roster={roster} week={week.days.map(({ date }) => date)} />
        )}
      </Unhurried>
      <LeaveGuard when={unsaved > 0} />
      {wanted && (
        <DiscardSheet visible onClose={() => setWanted(undefined)} onDiscard={() => open(wanted)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
