import type { Person, WorkOrder } from '@sitehand/core';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, IconDisc, PickerSheet, type PickerProps } from '../../components';
import { usePagedRead, useRead } from '../../hooks';
import { StepFailure } from './StepFailure';
import type { OrderControls } from './useOrder';

interface SheetProps {
  order: WorkOrder;
  controls: OrderControls;
}

interface HandOverProps extends SheetProps, Pick<PickerProps<string>, 'choices' | 'read'> {
  step: 'assign' | 'direct';
  subtitle: string;
}

/** Choosing and confirming are two taps, since a slip would alert the wrong people. */
function HandOverSheet({ order, controls, step, ...picker }: HandOverProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const [value, setValue] = useState<string>();
  const chosen = picker.choices.find((choice) => choice.value === value);
  return (
    <PickerSheet
      {...picker}
      visible
      onClose={controls.cancel}
      title={t(`${step}.title`, { number: order.number })}
      value={value}
      onChange={setValue}
    >
      {controls.failure && <StepFailure failure={controls.failure} />}
      <Button
        label={chosen ? t(`${step}.confirm`, { name: chosen.label }) : t(`${step}.choose`)}
        disabled={!chosen}
        busy={controls.busy}
        onPress={() => void (chosen && controls[step](chosen.value))}
      />
    </PickerSheet>
  );
}

export function AssignSheet({ order, controls }: SheetProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const read = useRead('listUnitMembers', { id: order.unitId });
  const unclosed = usePagedRead('listOrders', {}, { all: true }).data;
  const { items: members = [], supervisor } = read.data ?? {};
  const listed = !supervisor || members.some(({ id }) => id === supervisor.id);

  const loads = new Map<string | null, number>();
  for (const { assigneeId } of unclosed?.items ?? []) {
    loads.set(assigneeId, (loads.get(assigneeId) ?? 0) + 1);
  }

  function loadOf({ id }: Person): string | undefined {
    if (id === order.assigneeId) return t('assign.current');
    if (!unclosed || unclosed.nextCursor) return undefined;
    const count = loads.get(id);
    return count ? t('assign.load', { count }) : t('assign.free');
  }

  return (
    <HandOverSheet
      {...{ order, controls, read }}
      step="assign"
      subtitle={order.unit.name}
      choices={(listed ? members : [...members, supervisor]).map((person) => ({
        value: person.id,
        label: person.fullName,
        detail: loadOf(person),
        leading: <Avatar name={person.fullName} size={36} />,
      }))}
    />
  );
}

export function DirectSheet({ order, controls }: SheetProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const read = useRead('listUnits', {});
  const name = order.assignee?.fullName;
  return (
    <HandOverSheet
      {...{ order, controls, read }}
      step="direct"
      subtitle={name ? t('direct.hintAssigned', { name }) : t('direct.hint')}
      choices={(read.data?.items ?? [])
        .filter((unit) => unit.id !== order.unitId)
        .map((unit) => ({
          value: unit.id,
          label: unit.name,
          leading: <IconDisc glyph={Users} tone="plain" />,
        }))}
    />
  );
}
