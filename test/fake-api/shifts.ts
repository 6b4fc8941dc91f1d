import {
  aboutDay,
  byDate,
  currentShiftAmong,
  mayChangePlan,
  mayFinalizePlan,
  mayTransferDay,
  monthOf,
  monthOverAt,
  personDayKey,
  planDayOf,
  reviewPerson,
  typedByEdit,
  type ClockEvent,
  type DayEdit,
  type PlanEntry,
  type PlanHead,
  type ShiftLeave,
} from '@sitehand/core';
import { wallClockFrom } from '../../app/src/screens/shifts/wall-clock';
import { facilityTime } from '../../app/src/utils/facility-time';
import { newId, onePage, type FakeDirectory } from './directory';
import type { FakeRoutes } from './fake-api';

/** The plans of one unit, whose people are the directory's members. */
export function fakeShifts(directory: FakeDirectory) {
  const plans: PlanHead[] = [];
  const entries = new Map<string, PlanEntry>();
  const notes = new Map<string, string>();
  const records: (ClockEvent & { userId: string })[] = [];
  const leave: ShiftLeave[] = [];

  const wall = () => wallClockFrom(facilityTime(directory.me.facility.utcOffsets, Date.now));
  const entriesOf = (userId) => [...entries.values()].filter((entry) => entry.userId === userId);
  const daysOf = (userId, month) =>
    reviewPerson(
      {
        userId,
        entries: entriesOf(userId),
        records: records.filter((record) => record.userId === userId),
        wall: wall(),
      },
      Date.now(),
    ).filter(({ date }) => monthOf(date) === month);

  function find({ id, month }: { id?: string; month?: string }) {
    const plan = plans.find((each) => each.id === id || each.month === month);
    if (!plan) throw { status: 404, code: 'not_found', message: 'Shift plan not found' };
    return plan;
  }

  function gridOf(plan: PlanHead, { first = '0', last = '9' } = {}) {
    const all = [...entries.values()]
      .filter(({ date }) => first <= date && date <= last)
      .map((entry) => planDayOf(entry, wall()));
    return {
      ...plan,
      people: directory.members,
      days: all.filter(({ date }) => monthOf(date) === plan.month),
      nearDays: all.filter(({ date }) => monthOf(date) !== plan.month),
      takenDays: [],
    };
  }

  function reviewOf(plan: PlanHead) {
    const days = directory.members
      .flatMap(({ id }) => daysOf(id, plan.month))
      .map((day) => ({
        ...day,
        transferable: day.transferable && plan.status === 'draft',
        note: notes.get(personDayKey(day)),
      }))
      .sort(byDate);
    return {
      ...plan,
      people: directory.members,
      days,
      overAt: monthOverAt(plan.month, [wall()], days),
      undecidedLeave: leave.filter(({ status }) => status === 'submitted').length,
    };
  }

  function start(month: string) {
    const unsigned = { finalizedBy: null, finalizedByName: null, finalizedAt: null };
    plans.push({ id: newId(), unitId: directory.me.unit.id, month, status: 'draft', ...unsigned });
    return find({ month });
  }

  function type(edits: DayEdit[]) {
    for (const edit of edits) {
      const entry = { userId: edit.userId, date: edit.date, typed: typedByEdit(edit) };
      if (entry.typed) entries.set(personDayKey(edit), entry);
      else entries.delete(personDayKey(edit));
    }
  }

  const changing = (change) => (input) => {
    const plan = find(input);
    const ruling = mayChangePlan(plan);
    if (!ruling.ok) throw ruling;
    change(input, plan);
    return gridOf(plan, input.answerDates);
  };

  const routes: FakeRoutes = {
    listShiftPlans: () => onePage(plans),
    createShiftPlan: ({ month }) => gridOf(start(month)),
    getShiftPlan: (input) => gridOf(find(input)),
    reviewShiftPlan: (input) => reviewOf(find(input)),
    saveShiftDays: changing(({ days }) => type(days)),
    noteShiftDay: changing((day) => notes.set(personDayKey(day), day.note)),
    transferShiftDays: changing(({ days }, plan) => {
      for (const which of days) {
        const key = personDayKey(which);
        const ruling = mayTransferDay(reviewOf(plan).days.find((day) => personDayKey(day) === key));
        const { fullName } = directory.members.find(({ id }) => id === which.userId);
        if (!ruling.ok) throw aboutDay(ruling, fullName, which);
        const [from, to] = [ruling.day.firstIn, ruling.day.lastOut].map(Date.parse);
        const transfer = { from, to, by: directory.me.fullName };
        entries.set(key, { ...which, typed: null, ...entries.get(key), transfer });
      }
    }),
    finalizeShiftPlan: changing((_input, plan) => {
      const ruling = mayFinalizePlan(reviewOf(plan), Date.now());
      if (!ruling.ok) throw ruling;
      const { id: finalizedBy, fullName: finalizedByName } = directory.me;
      const finalizedAt = new Date().toISOString();
      Object.assign(plan, { status: 'finalized', finalizedBy, finalizedByName, finalizedAt });
    }),
    getMyShifts: ({ month }) => ({ days: daysOf(directory.me.id, month), leave }),
  };

  const home = () => ({ shift: currentShiftAmong(entriesOf(directory.me.id), Date.now(), wall()) });
  return { start, type, entries, records, leave, routes, home };
}
