import type { TestPerson } from './world.ts';

export const maintenanceBy = ({ facilityId }: TestPerson, changes = {}) => ({
  type: 'maintenance' as const,
  facilityId,
  locationText: 'Boiler room',
  description: 'Leaking valve. It drips onto the floor.',
  ...changes,
});

export const leaveFrom = (leaveStart: string, leaveEnd = leaveStart, changes = {}) => ({
  type: 'leave' as const,
  leaveStart,
  leaveEnd,
  description: 'Hospital appointment',
  ...changes,
});

/** The alerts that reached the person, oldest first, as "kind: title". */
export async function alertsOf(person: TestPerson) {
  const { items } = await person.must('listNotifications', { after: 0 });
  return items.filter(({ read }) => !read).map(({ kind, title }) => `${kind}: ${title}`);
}

export async function timelineOf(person: TestPerson, id: string) {
  const { events } = await person.must('getRequest', { id });
  return events.map(({ status, note }) => (note ? `${status}: ${note}` : status));
}
