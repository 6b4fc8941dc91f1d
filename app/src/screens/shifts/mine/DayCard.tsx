import type { ReviewDay } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, LevelBar, Typography } from '../../../components';
import { badgesOf, longDate, plannedText } from '../day-text';
import { BadgedTitle, DayRemarks, Facts } from '../DayParts';
import type { MyShifts } from './useMyShifts';

function PlanAndRecords({ day, now }: { day: ReviewDay; now: number }): ReactElement {
  const { t } = useTranslation('shifts');
  const progress = day.startsAt ? (now - Date.parse(day.startsAt)) / day.lengthMs : 0;
  const underWay = progress > 0 && progress < 1;
  const awaited = underWay || day.inTime ? t('mine.notYet') : '–';
  const blank = day.absent || day.missingOut ? t('day.noRecord') : awaited;
  return (
    <>
      <Facts
        variant="body"
        facts={[
          [t('day.planned'), plannedText(day)],
          [t('mine.clockedIn'), day.inTime ?? blank],
          [t('mine.clockedOut'), day.outTime ?? blank],
        ]}
      />
      {underWay && <LevelBar fraction={progress} color="accent" />}
      <DayRemarks day={day} />
    </>
  );
}

export function DayCard({ day, chosen, today, now }: MyShifts & { day?: ReviewDay }): ReactElement {
  const { t } = useTranslation('shifts');
  const date = longDate(chosen);
  return (
    <Card>
      <Column gap="md" collapsable={false} aria-live="polite">
        <BadgedTitle badges={day ? badgesOf(day) : []}>
          <Typography role="heading" weight="bold">
            {chosen === today ? t('mine.today', { date }) : date}
          </Typography>
        </BadgedTitle>
        {day ? (
          <PlanAndRecords day={day} now={now} />
        ) : (
          <Typography color="soft">{t('mine.nothing')}</Typography>
        )}
      </Column>
    </Card>
  );
}
