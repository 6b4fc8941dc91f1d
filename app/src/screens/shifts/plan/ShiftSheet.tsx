import { shiftKinds } from '@sitehand/core';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { startTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Callout,
  Chips,
  Column,
  DetailRow,
  Labelled,
  RowCard,
  Segments,
  Sheet,
  TextButton,
} from '../../../components';
import { badgeLooks, longDate, plannedText, totalText, transferText } from '../day-text';
import { dayOn } from './roster';
import { TimeFields } from './TimeFields';
import { useShiftForm, type ShiftFormOptions } from './useShiftForm';

interface ShiftSheetProps extends ShiftFormOptions {
  week: string[];
  onClose: () => void;
}

export function ShiftSheet({ week, onClose, ...options }: ShiftSheetProps): ReactElement {
  const { t } = useTranslation('shifts');
  const { line, date, wall, recentTimes, onSet } = options;
  const { form, preview, overlap, canClear, fillTimes, submit } = useShiftForm(options);
  const day = dayOn(line, date, wall);
  const isShift = form.values.kind === 'shift';
  const { start, end } = preview?.typed ?? {};
  const hoursOn = (dates: string[]): string =>
    preview ? totalText(dates.map((each) => dayOn(preview.line, each, wall))) : '–';

  return (
    <Sheet
      visible
      onClose={onClose}
      title={line.fullName}
      subtitle={longDate(date)}
      leading={<Avatar name={line.fullName} />}
    >
      {day?.source === 'attendance' && (
        <Callout
          tone="warn"
          glyph={badgeLooks.transferred.glyph}
          title={transferText(day)}
          message={t('edit.transferHint')}
        />
      )}
      {day?.approvedLeave && (
        <Callout
          tone="away"
          glyph={TreePalm}
          title={t('edit.leaveTitle')}
          message={t('edit.leaveHint')}
        />
      )}
      <Segments
        label={t('edit.kind')}
        choices={shiftKinds.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={form.values.kind}
        onChange={(kind) => startTransition(() => void form.setFieldValue('kind', kind, false))}
      />
      {isShift && <TimeFields form={form} />}
      {!!overlap && <Callout title={overlap} />}
      {isShift && recentTimes.length > 0 && (
        <Labelled label={t('edit.recent')}>
          <Chips
            label={t('edit.recent')}
            choices={[...recentTimes].sort().map((value) => ({ value, label: value }))}
            value={preview && plannedText(preview.typed)}
            onChange={fillTimes}
          />
        </Labelled>
      )}
      <RowCard>
        {isShift && (
          <DetailRow
            label={t(start && end && end <= start ? 'edit.overnight' : 'edit.length')}
            value={hoursOn([date])}
          />
        )}
        <DetailRow label={t(isShift ? 'edit.weekWith' : 'edit.week')} value={hoursOn(week)} />
      </RowCard>
      <Column>
        <Button label={t(`edit.set.${form.values.kind}`)} disabled={!!overlap} onPress={submit} />
        {canClear && (
          <TextButton label={t('edit.clear')} color="soft" onPress={() => onSet(null)} />
        )}
      </Column>
    </Sheet>
  );
}
