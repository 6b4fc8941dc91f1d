import { refuse, type Ruling } from '../refusal.ts';
import type { Slip, SlipContent } from './slip.ts';

/** Whether a caller who saw this revision may still change the slip. */
export function mayChangeSlip(
  slip: Pick<Slip, 'status' | 'number' | 'revision' | 'updatedBy'>,
  seenRevision = slip.revision,
): Ruling<unknown, 'slip_posted' | 'slip_changed'> {
  const { fullName } = slip.updatedBy;
  if (slip.status === 'posted') {
    const message = `${fullName} has posted this slip as ${slip.number}, so it cannot be changed`;
    return refuse(409, 'slip_posted', message);
  }
  return seenRevision === slip.revision
    ? { ok: true }
    : refuse(409, 'slip_changed', `${fullName} has changed this draft meanwhile`);
}

export function sameSlipContent(a: SlipContent, b: SlipContent): boolean {
  return (
    a.type === b.type &&
    a.warehouseId === b.warehouseId &&
    a.counterparty === b.counterparty &&
    a.lines.length === b.lines.length &&
    a.lines.every(
      ({ productId, qty }, index) =>
        productId === b.lines[index]?.productId && qty === b.lines[index].qty,
    )
  );
}
