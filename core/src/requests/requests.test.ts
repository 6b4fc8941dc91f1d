import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../shifts/calendar.ts';
import { leaveRequestSchema, requestTypes, type RequestStatus } from './contract.ts';
import { chooseLeaveApprover, describeLeave, leaveDayCount } from './leave.ts';
import { requestNotice } from './notices.ts';
import { judgeRequestAction, openRequestActions } from './steps.ts';
import { splitDescription } from './title.ts';

fc.configureGlobal({ seed: 4, numRuns: 300 });

const anyDate = fc.nat(30_000).map((days) => addDays('2001-01-01', days));

test.each([
  ['Leaking pipe under sink. The trap drips.', 'Leaking pipe under sink', 'The trap drips.'],
  ['Door sticks.', 'Door sticks', ''],
  ['no hot water\nsince monday', 'no hot water', 'since monday'],
  ['Smoke! come quickly', 'Smoke!', 'come quickly'],
  ['Lamp out in room 312. Şimdi karanlık.', 'Lamp out in room 312', 'Şimdi karanlık.'],
  ['Dr. Aydın needs a 2.5 m cable. Today.', 'Dr. Aydın needs a 2.5 m cable', 'Today.'],
  ['Lift No. 3 stops at 3. kat', 'Lift No. 3 stops at 3. kat', ''],
  ['Flood in Block B. Bring a pump.', 'Flood in Block B', 'Bring a pump.'],
  ['1. Fix the tap\n2. Mop up', '1. Fix the tap', '2. Mop up'],
  ['...', '...', ''],
])('%j is headed %j', (description, title, rest) => {
  expect(splitDescription(description)).toEqual({ title, rest });
});

test('a title is one short line, and no word of the description is lost between it and the rest', () => {
  const piece = fc.constantFrom('Tap', 'drips', 'İş', '3', '🔥', 'Dr', '.', '!', ' ', '. ', '\n');
  const wordsOf = (text: string) => text.replace(/[\s.]/g, '');
  fc.assert(
    fc.property(
      fc.string({ unit: piece, maxLength: 120, size: 'max' }),
      fc.nat(90),
      (text, pad) => {
        const description = `a${'b'.repeat(pad)}${text}`;
        const { title, rest } = splitDescription(description);
        expect(title).toMatch(/^.{1,80}$/u);
        expect(wordsOf(title.endsWith('…') ? rest : title + rest)).toBe(wordsOf(description));
      },
    ),
  );
});

test.each([
  ['2027-01-25', '2027-01-25', '25 January, 1 day'],
  ['2027-01-25', '2027-01-27', '25–27 January, 3 days'],
  ['2027-03-27', '2027-04-02', '27 March – 2 April, 7 days'],
  ['2027-12-30', '2028-01-02', '30 December 2027 – 2 January 2028, 4 days'],
  ['2028-02-28', '2028-03-01', '28 February – 1 March 2028, 3 days'],
])('in 2027, leave from %s to %s reads %j', (leaveStart, leaveEnd, text) => {
  expect(describeLeave({ leaveStart, leaveEnd }, '2027-01-12')).toBe(text);
});

test('leave counts both ends, and is accepted from 1 to 366 days', () => {
  const length = fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: 364, max: 368 }));
  fc.assert(
    fc.property(anyDate, length, (leaveStart, days) => {
      const leave = { leaveStart, leaveEnd: addDays(leaveStart, days - 1) };
      const { success } = leaveRequestSchema.safeParse({
        ...leave,
        type: 'leave',
        description: 'x',
      });
      expect([leaveDayCount(leave), success]).toEqual([days, days >= 1 && days <= 366]);
    }),
  );
});

test('the approver is the nearest manager who is not the requester', () => {
  fc.assert(
    fc.property(fc.nat(3), fc.array(fc.constantFrom('me', 'other')), (ownUnits, above) => {
      const chain = (ids: string[]) =>
        [...Array(ownUnits).fill('me'), ...ids].map((id) => ({ id }));
      expect(chooseLeaveApprover(chain(['next', ...above]), 'me')).toMatchObject({
        approver: { id: 'next' },
      });
      expect(chooseLeaveApprover(chain([]), 'me')).toMatchObject({ code: 'no_approver' });
    }),
  );
});

test('whatever is tried by whomever, a request moves only along its course, and only for its deciders', () => {
  const actors = {
    manager: { id: 'manager', manages: true },
    approver: { id: 'approver', manages: false },
    colleague: { id: 'colleague', manages: false },
  };
  const attempt = fc.tuple(
    fc.constantFrom(...Object.values(actors)),
    fc.constantFrom('review', 'convert', 'reject'),
  );
  fc.assert(
    fc.property(fc.constantFrom(...requestTypes), fc.array(attempt), (type, attempts) => {
      const course: RequestStatus[] = ['submitted'];
      for (const [actor, action] of attempts) {
        const request = { type, status: course.at(-1), approverId: 'approver' };
        const ruling = judgeRequestAction(request, actor, action);
        const steps = ruling.ok ? ruling.statuses : [];
        expect(openRequestActions(request, actor).includes(action)).toBe(steps.length > 0);
        if (ruling.ok) expect(actor).toBe(type === 'leave' ? actors.approver : actors.manager);
        course.push(...steps);
      }
      expect(course.join(' ')).toMatch(
        type === 'leave'
          ? /^submitted( rejected)?$/
          : /^submitted( rejected| in_review( converted| rejected)?)?$/,
      );
    }),
  );
});

test("an alert about leave gives neither the requester's reason nor the approver's", () => {
  const leave = {
    ...{ id: 'r', type: 'leave' as const, description: 'Surgery' },
    ...{ leaveStart: '2027-02-15', leaveEnd: '2027-02-19' },
  };
  const step = { status: 'rejected', note: 'Surgery can wait' } as const;
  expect(requestNotice('u', leave, step, { id: 'a', fullName: 'Robin Hale' })).toMatchObject({
    title: 'Leave rejected',
    body: 'Robin Hale rejected your leave of 15–19 February 2027',
  });
});
