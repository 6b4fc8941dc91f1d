import { personDayKey, type ReviewDay } from '@sitehand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  ActionBar,
  Button,
  Callout,
  Column,
  Divider,
  ListRow,
  Sheet,
  Tappable,
  Typography,
} from '../../../components';
import { useCramped, useWrite } from '../../../hooks';
import { size } from '../../../themes';
import { formatDuration } from '../../../utils/facility-time';
import { badgeLooks, durationText, plannedText, shortDate, workedText } from '../day-text';
import type { Reviewing } from './useReview';

interface TransferBarProps extends Reviewing {
  planId: string;
  onDone: (count: number) => void;
}

/** A catch-up clock-out can read as real work, so each day's hours show before it is transferred. */
function TransferRow({ day, name }: { day: ReviewDay; name: string }): ReactElement {
  const { t } = useTranslation('shifts');
  const planned = day.kind === 'shift' ? formatDuration(day.lengthMs) : plannedText(day);
  return (
    <ListRow
      title={name}
      subtitle={`${shortDate(day.date)} · ${workedText(day)}`}
      trailing={
        <Column>
          <Typography weight="bold" align="right">
            {day.firstIn && day.lastOut && durationText(day.firstIn, day.lastOut)}
          </Typography>
          <Typography variant="label" color="soft" align="right">
            {t('transfer.was', { planned })}
          </Typography>
        </Column>
      }
    />
  );
}

export function TransferBar({
  planId,
  onDone,
  shown,
  selected,
  select,
  nameOf,
}: TransferBarProps): ReactElement | null {
  const { t } = useTranslation('shifts');
  const transferring = useWrite('transferShiftDays');
  const [confirming, setConfirming] = useState(false);
  const cramped = useCramped();
  const count = selected.length;
  const { glyph } = badgeLooks.transferred;

  function close(): void {
    setConfirming(false);
    transferring.clearError();
  }

  async function transfer(): Promise<void> {
    const days = selected.map(({ userId, date }) => ({ userId, date }));
    if ((await transferring.send({ id: planId, days })).error) return;
    close();
    select([]);
    onDone(days.length);
  }

  if (!count && !confirming && !shown.some((day) => day.transferable)) return null;
  return (
    <ActionBar>
      <Tappable onPress={() => select(count ? [] : shown)} style={styles.selection}>
        <Typography weight="bold">{t('review.selected', { count })}</Typography>
        <Typography variant="label" weight="medium" color="good">
          {t(count ? 'review.clear' : 'review.selectAll')}
        </Typography>
      </Tappable>
      <Button
        grow
        glyph={glyph}
        label={t(cramped ? 'transfer.short' : 'transfer.button')}
        disabled={!count}
        onPress={() => setConfirming(true)}
      />
      <Sheet
        list
        visible={confirming}
        onClose={close}
        title={t('transfer.button')}
        subtitle={t('transfer.hint')}
      >
        <FlatList
          data={selected}
          keyExtractor={personDayKey}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => <TransferRow day={item} name={nameOf(item)} />}
        />
        {transferring.error && <Callout title={transferring.error.message} />}
        <Button
          glyph={glyph}
          label={t('transfer.confirm', { count })}
          disabled={!count}
          busy={transferring.busy}
          onPress={() => void transfer()}
        />
      </Sheet>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  selection: { flexGrow: 1000, minHeight: size.target, justifyContent: 'center' },
});
