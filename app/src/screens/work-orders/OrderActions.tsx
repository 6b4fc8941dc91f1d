import { closingNoteSchema, type OrderAction, type WorkOrder } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, NoteSheet, type Glyph } from '../../components';
import { useCramped } from '../../hooks';
import { AssignSheet, DirectSheet } from './HandOverSheets';
import type { OrderControls } from './useOrder';

interface OrderActionsProps {
  order: WorkOrder;
  controls: OrderControls;
}

const glyphs: Partial<Record<OrderAction, Glyph>> = { started: Play, closed: Check };

export function OrderActions({ order, controls }: OrderActionsProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const { actions, sheet, busy } = controls;
  const cramped = useCramped();
  const usual = order.status === 'open' ? 'assigned' : 'closed';
  const main = actions.includes('started') ? 'started' : usual;

  return (
    <>
      {actions.length > 0 && (
        <ActionBar>
          {actions.map((action) => (
            <Button
              key={action}
              grow
              label={t(cramped && action === 'directed' ? 'direct.short' : `actions.${action}`)}
              variant={action === main ? 'accent' : 'outline'}
              glyph={action === main && !cramped ? glyphs[action] : undefined}
              busy={busy && !sheet && action === 'started'}
              inert={busy}
              onPress={() => controls.begin(action)}
            />
          ))}
        </ActionBar>
      )}
      {sheet === 'assigned' && <AssignSheet order={order} controls={controls} />}
      {sheet === 'directed' && <DirectSheet order={order} controls={controls} />}
      <NoteSheet
        visible={sheet === 'closed'}
        onClose={controls.cancel}
        title={t('close.title', { number: order.number })}
        subtitle={t('close.hint')}
        field={{ label: t('fields.note'), placeholder: t('close.placeholder') }}
        schema={closingNoteSchema}
        button={{ label: t('close.confirm'), glyph: Check }}
        onSend={controls.close}
      />
    </>
  );
}
