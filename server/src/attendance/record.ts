import { randomUUID } from 'node:crypto';
import { judgeTap, outOfTurn, type Tap } from '@sitehand/core';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { Database } from '../db/database.ts';
import { idTaken, refused } from '../http/errors.ts';
import type { Created } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { attendanceRecords, type AttendanceRow } from './tables.ts';

type Unnumbered = Omit<AttendanceRow, 'seq'>;
type Turn = Pick<AttendanceRow, 'seq' | 'at'>;

/** Gives no row when it is not this type's turn, or another tap took the turn or the id first. */
function prepareAppend(db: Database): (record: Unnumbered) => Promise<Turn[]> {
  const value = (name: keyof Unnumbered): unknown => sql.placeholder(name);
  const { seq, at } = attendanceRecords;
  // greatest() keeps a person's records in order when two servers' clocks differ.
  const appended = db.$with('appended', { seq, at }).as(sql`
    insert into attendance_records (id, user_id, facility_id, seq, type, at, lat, lng,
                                    accuracy_m, ssid, bssid, distance_m, verified, device_id)
    select ${value('id')}, ${value('userId')}, ${value('facilityId')}, coalesce(last.seq, 0) + 1,
           ${value('type')}, greatest(${value('at')}, last.at), ${value('lat')}, ${value('lng')},
           ${value('accuracyM')}, ${value('ssid')}, ${value('bssid')}, ${value('distanceM')},
           ${value('verified')}, ${value('deviceId')}
    from (select) as tap
    left join (select seq, type, at from attendance_records
               where user_id = ${value('userId')} order by seq desc limit 1) as last on true
    where coalesce(last.type, 'out') <> ${value('type')}
    on conflict do nothing
    returning seq, at`);
  const query = db.with(appended).select().from(appended).prepare('append_attendance');
  return (record) => query.execute(record);
}

export function prepareRecording({
  db,
  clock,
}: Parts): (actor: Actor, tap: Tap) => Promise<Created<AttendanceRow>> {
  const append = prepareAppend(db);

  return async (actor, tap) => {
    const { id = randomUUID(), type, lat, lng, accuracyM, ssid, bssid = null, deviceId } = tap;
    const presence = judgeTap(actor.facility, tap);
    if (presence.ok) {
      const record = {
        ...{ id, type, lat, lng, accuracyM, ssid, bssid, deviceId },
        userId: actor.id,
        facilityId: actor.facility.id,
        at: clock.now(),
        distanceM: presence.distanceM,
        verified: true,
      };
      const [turn] = await append(record);
      if (turn) return { record: { ...record, ...turn }, isNew: true };
    }

    // Sent again, a tap gets its first result, even if it would be refused now.
    const [earlier] = await db.select().from(attendanceRecords).where(eq(attendanceRecords.id, id));
    if (!earlier) throw refused(presence.ok ? outOfTurn(type) : presence);
    if (earlier.userId !== actor.id) throw idTaken();
    return { record: earlier, isNew: false };
  };
}
