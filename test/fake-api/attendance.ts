import {
  judgeTap,
  nextAttendanceType,
  outOfTurn,
  type AttendanceRecord,
  type Tap,
} from '@sitehand/core';
import { newId, onePage, type FakeDirectory } from './directory';
import type { FakeRoutes } from './fake-api';

export function fakeAttendance(directory: FakeDirectory) {
  /** Newest first. */
  const records: AttendanceRecord[] = [];

  function record(tap: Tap, at = new Date().toISOString()) {
    const { id: userId, facility } = directory.me;
    const presence = judgeTap(facility, tap);
    if (!presence.ok) throw presence;
    if (tap.type !== nextAttendanceType(records[0])) throw outOfTurn(tap.type);
    const { distanceM } = presence;
    records.unshift({
      id: newId(),
      bssid: null,
      ...tap,
      userId,
      facilityId: facility.id,
      seq: records.length + 1,
      at,
      distanceM,
      verified: true,
    });
    return records[0];
  }

  const routes: FakeRoutes = {
    recordAttendance: (tap) => record(tap),
    listAttendance: ({ limit }) => onePage(records.slice(0, limit)),
  };
  return { records, record, routes, home: () => ({ lastRecord: records[0] ?? null }) };
}
