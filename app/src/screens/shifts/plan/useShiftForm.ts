import {
  mayTypeDay,
  typedTimeSchema,
  typedUnder,
  type ShiftKind,
  type TypedDay,
  type WallClock,
} from '@sitehand/core';
import { z } from 'zod';
import { useForm, type Form } from '../../../hooks';
import { dayOn, withCell, type Line } from './roster';

const none = z.string().transform(() => null);
const schema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('shift'), start: typedTimeSchema, end: typedTimeSchema }),
  z.object({ kind: z.enum(['off', 'leave']), start: none, end: none }),
]);

export interface ShiftFormOptions {
  line: Line;
  date: string;
  wall: WallClock;
  recentTimes: string[];
  onSet: (typed: TypedDay | null) => void;
}

export type ShiftValues = Form<{ kind: ShiftKind; start: string; end: string }>;

interface ShiftForm {
  form: ShiftValues;
  /** What the fields say, while they make sense, and the person's line with that in it. */
  preview: { typed: TypedDay; line: Line } | undefined;
  overlap: string | undefined;
  canClear: boolean;
  fillTimes: (times: string) => void;
  submit: () => void;
}

function fieldsOf(times = ''): { start: string; end: string } {
  const [start = '', end = ''] = times.split('–');
  return { start, end };
}

export function useShiftForm({
  line,
  date,
  wall,
  recentTimes,
  onSet,
}: ShiftFormOptions): ShiftForm {
  function entryOn(other: string): { typed: TypedDay | null } {
    const day = dayOn(line, other, wall);
    return { typed: day ? typedUnder(day) : null };
  }
  function overlapOf(typed: TypedDay): string | undefined {
    const ruling = mayTypeDay({ date, typed }, entryOn, wall);
    return ruling.ok ? undefined : ruling.message;
  }
  function set(typed: TypedDay): void {
    if (!overlapOf(typed)) onSet(typed);
  }

  const before = entryOn(date).typed;
  const { start, end } = fieldsOf(recentTimes[0]);
  const form = useForm({
    schema,
    initialValues: {
      kind: before?.kind ?? 'shift',
      start: before?.start ?? start,
      end: before?.end ?? end,
    },
    onSubmit: (clean) => Promise.resolve(set(clean)),
  });

  const typed = schema.safeParse(form.values).data;
  return {
    form,
    preview: typed && { typed, line: withCell(line, date, typed) },
    overlap: typed && overlapOf(typed),
    canClear: !!before || dayOn(line, date, wall)?.source === 'attendance',
    fillTimes: (times) => void form.setValues({ kind: 'shift', ...fieldsOf(times) }),
    // Formik redraws the sheet at each stage of a submit, so it is asked only to show the errors.
    submit: () => (typed ? set(typed) : form.submit()),
  };
}
