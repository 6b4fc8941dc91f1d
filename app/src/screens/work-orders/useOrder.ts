import { openOrderActions, orderChanged, type OrderAction, type WorkOrder } from '@sitehand/core';
import { useState } from 'react';
import { useManagesUnit, useMe, useRead, useWrite, type Read } from '../../hooks';
import type { Answer, ApiFailure } from '../../services/api';
import { failureToShow } from '../../utils/failures';

type Sent = Promise<Answer<WorkOrder>>;

export interface OrderControls {
  read: Read<WorkOrder>;
  manages: boolean;
  /** What this person may do with the order as it stands. */
  actions: OrderAction[];
  /** The action whose sheet is open. */
  sheet: OrderAction | undefined;
  busy: boolean;
  failure: ApiFailure | undefined;
  /** Starts the order, or opens another action's sheet. */
  begin: (action: OrderAction) => void;
  cancel: () => void;
  assign: (assigneeId: string) => Sent;
  direct: (unitId: string) => Sent;
  close: (note: string) => Sent;
}

/** An action, and the version of the order that the person saw when choosing it. */
interface Attempt {
  action: OrderAction;
  version: number;
}

export function useOrder(id: string): OrderControls {
  const me = useMe();
  const read = useRead('getOrder', { id });
  const assign = useWrite('assignOrder');
  const direct = useWrite('directOrder');
  const start = useWrite('startOrder');
  const close = useWrite('closeOrder');
  const [{ attempt, failure }, setState] = useState<{ attempt?: Attempt; failure?: ApiFailure }>(
    {},
  );

  const order = read.data;
  const shownVersion = order?.version ?? 0;
  const busy = [assign, direct, start, close].some((write) => write.busy);
  const manages = useManagesUnit(order?.unitId);
  const actions = order ? openOrderActions(order, { id: me.id, manages }) : [];

  // A reload may show that the step landed though its answer was lost, or that it is too late.
  if (attempt && order && !busy) {
    const [next, latest] = [order.events[attempt.version], order.events[shownVersion - 1]];
    if (next?.actorId === me.id && next.action === attempt.action && failure?.status !== 409) {
      setState({});
    } else if (latest && !actions.includes(attempt.action)) {
      setState({ failure: next && { ...orderChanged(latest) } });
    }
  }

  async function take(
    action: OrderAction,
    send: (seen: { id: string; version: number }) => Sent,
  ): Sent {
    // Whoever has been told what changed goes on from the order as it now stands.
    const version = !attempt || failure?.code === 'order_changed' ? shownVersion : attempt.version;
    const sent = { action, version };
    setState({ attempt: sent });
    const answer = await send({ id, version });
    const { data, error } = answer;
    if (data) read.show(data);
    setState(error ? { attempt: sent, failure: failureToShow(error) } : {});
    return answer;
  }

  return {
    ...{ read, manages, actions, busy, failure },
    sheet: attempt?.action === 'started' ? undefined : attempt?.action,
    begin(action) {
      if (action === 'started') void take(action, start.send);
      else setState({ attempt: { action, version: shownVersion } });
    },
    cancel: () => setState({}),
    assign: (assigneeId) => take('assigned', (seen) => assign.send({ ...seen, assigneeId })),
    direct: (unitId) => take('directed', (seen) => direct.send({ ...seen, unitId })),
    close: (note) => take('closed', (seen) => close.send({ ...seen, note })),
  };
}
