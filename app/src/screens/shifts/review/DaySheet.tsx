import { useNavigation } from '@react-navigation/native';
import { dayNoteSchema, type PlanHead, type ReviewDay, type WorkedTimes } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  Labelled,
  NoteSheet,
  RowCard,
  Sheet,
  TextButton,
  Typography,
  type OpenProps,
} from '../../../components';
import { useWrite } from '../../../hooks';
import { durationText, longDate, plannedText, workedText } from '../day-text';

interface DaySheetProps extends OpenProps {
  plan: PlanHead;
  day: ReviewDay;
  name: string;
}

/** A day's hours and its note, which a draft lets the manager change. */
export function DaySheet({ plan, day, name, ...open }: DaySheetProps): ReactElement {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const noting = useWrite('noteShiftDay');
  const withHours = (times: string, from: string | null, to: string | null): string =>
    from && to ? t('day.withHours', { times, hours: durationText(from, to) }) : times;
  const worked = (run: WorkedTimes): string => withHours(workedText(run), run.firstIn, run.lastOut);

  function openPlan(): void {
    const { unitId, month } = plan;
    open.onClose();
    navigation.navigate('PlanShifts', { unitId, month, date: day.date, personName: name });
  }

  const sheet = { ...open, title: name, subtitle: longDate(day.date) };
  const hours = (
    <RowCard>
      <DetailRow
        label={t('day.planned')}
        value={withHours(plannedText(day), day.startsAt, day.endsAt)}
      />
      <DetailRow label={t('day.actual')} value={worked(day)} />
      {day.extraWork.map((run) => (
        <DetailRow key={run.firstIn} label={t('badge.extra')} value={worked(run)} />
      ))}
    </RowCard>
  );

  if (plan.status === 'finalized') {
    return (
      <Sheet {...sheet}>
        {hours}
        {!!day.note && (
          <Labelled label={t('note.label')}>
            <Typography>{day.note}</Typography>
          </Labelled>
        )}
      </Sheet>
    );
  }
  return (
    <NoteSheet
      {...sheet}
      field={{ label: t('note.label'), hint: t('note.hint') }}
      schema={dayNoteSchema}
      initialNote={day.note ?? ''}
      button={{ label: t('note.save') }}
      onSend={(note) => noting.send({ id: plan.id, userId: day.userId, date: day.date, note })}
    >
      {hours}
      <TextButton label={t('review.changeDay')} onPress={openPlan} />
    </NoteSheet>
  );
}
