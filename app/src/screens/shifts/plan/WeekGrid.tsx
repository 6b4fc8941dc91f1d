import { foldForSearch, type PersonDay } from '@sitehand/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import {
  startTransition,
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PageList, SearchField, searchFromCount } from '../../../components';
import { space } from '../../../themes';
import { monthName } from '../day-text';
import { isOpen } from './roster';
import { ShiftSheet } from './ShiftSheet';
import type { Roster } from './useRoster';
import type { WeekDay } from './useWeek';
import { WeekRow } from './WeekRow';

interface WeekGridProps {
  roster: Roster;
  month: string;
  week: WeekDay[];
  initialQuery?: string;
  /** What scrolls above the rows. */
  header: ReactNode;
}

function NoRows({ roster, month }: Pick<WeekGridProps, 'roster' | 'month'>): ReactElement {
  const { t } = useTranslation(['shifts', 'kit']);
  if (roster.lines.length) return <EmptyState glyph={SearchX} title={t('kit:noMatch')} />;
  if (roster.plan)
    return <EmptyState glyph={Users} title={t('plan.nobody')} message={t('plan.nobodyHint')} />;
  return (
    <EmptyState
      glyph={CalendarPlus}
      tone="good"
      title={t('noPlan', { month: monthName(month) })}
      message={t('plan.startHint')}
      action={{
        label: t('plan.start'),
        variant: 'accent',
        busy: roster.busy,
        onPress: roster.start,
      }}
    />
  );
}

/** Everyone's week, and the sheet that a cell opens. */
export function WeekGrid({
  roster,
  month,
  week,
  initialQuery = '',
  header,
}: WeekGridProps): ReactElement {
  const { t } = useTranslation('shifts');
  const { lines, wall } = roster;
  const [query, setQuery] = useState(initialQuery);
  const [cell, setCell] = useState<PersonDay>();
  const openCell = useCallback(
    (userId: string, date: string) => startTransition(() => setCell({ userId, date })),
    [],
  );
  const searchable = lines.length >= searchFromCount || !!initialQuery;
  const sought = useDeferredValue(searchable ? foldForSearch(query) : '');
  const line = cell && lines.find(({ id }) => id === cell.userId);

  return (
    <>
      <PageList
        read={roster.read}
        items={
          sought ? lines.filter(({ fullName }) => foldForSearch(fullName).includes(sought)) : lines
        }
        keyOf={({ id }) => id}
        gap={space.md}
        renderItem={(item) => <WeekRow {...item} week={week} wall={wall} onOpen={openCell} />}
        header={
          (header || searchable) && (
            <>
              {header}
              {searchable && (
                <SearchField placeholder={t('findPerson')} value={query} onChangeText={setQuery} />
              )}
            </>
          )
        }
        empty={<NoRows roster={roster} month={month} />}
      />
      {line && !roster.busy && isOpen(line, cell.date) && (
        <ShiftSheet
          line={line}
          date={cell.date}
          week={week.map(({ date }) => date)}
          wall={wall}
          recentTimes={roster.recentTimes}
          onClose={() => setCell(undefined)}
          onSet={(typed) =>
            startTransition(() => {
              setCell(undefined);
              roster.setDay(line, cell.date, typed);
            })
          }
        />
      )}
    </>
  );
}
