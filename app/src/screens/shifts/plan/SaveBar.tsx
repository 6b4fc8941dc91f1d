import { addDays } from '@sitehand/core';
import Copy from 'lucide-react-native/icons/copy';
import Users from 'lucide-react-native/icons/users';
import { startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Avatar, Button, IconDisc, PickerSheet } from '../../../components';
import { useAnnounce, useCramped } from '../../../hooks';
import { datesText } from '../day-text';
import type { Roster } from './useRoster';

const everyone = 'everyone';

export function SaveBar({ roster, week }: { roster: Roster; week: string[] }): ReactElement {
  const { t } = useTranslation('shifts');
  const cramped = useCramped();
  const [copying, setCopying] = useState(false);
  const { lines, unsaved, outcome, busy } = roster;
  const note = outcome
    ? t(`plan.${outcome}`)
    : unsaved
      ? t('plan.unsaved', { count: unsaved })
      : '';
  useAnnounce(note);

  return (
    <ActionBar note={note}>
      <Button
        grow
        variant="outline"
        glyph={Copy}
        label={t(cramped ? 'plan.copyShort' : 'plan.copy')}
        inert={busy}
        onPress={() => startTransition(() => setCopying(true))}
      />
      <Button
        grow
        label={t('plan.save')}
        disabled={!unsaved}
        busy={busy}
        onPress={() => roster.save(week)}
      />
      {copying && (
        <PickerSheet
          visible
          onClose={() => setCopying(false)}
          title={t('plan.copy')}
          subtitle={t('plan.copyHint', {
            dates: datesText(addDays(week[0]!, -7), addDays(week[0]!, -1)),
          })}
          choices={[
            {
              value: everyone,
              label: t('plan.everyone'),
              leading: <IconDisc glyph={Users} tone="good" />,
            },
            ...lines.map(({ id, fullName }) => ({
              value: id,
              label: fullName,
              leading: <Avatar name={fullName} size={36} />,
            })),
          ]}
          onChange={(whose) => {
            setCopying(false);
            roster.copyWeek(
              lines.filter(({ id }) => whose === everyone || whose === id),
              week,
            );
          }}
        />
      )}
    </ActionBar>
  );
}
