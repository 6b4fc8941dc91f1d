import {
  nextAttendanceType,
  recentRecordCount,
  type AttendanceType,
  type CurrentShift,
  type Output,
} from '@sitehand/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useMe,
  useOnScreen,
  useRead,
  useStoreDispatch,
  useStoreValue,
  type Read,
} from '../../hooks';
import { selectOffline } from '../../redux/connection';
import { refreshAreas } from '../../redux/reads';
import type { Thunk } from '../../redux/store';
import { useServices } from '../../services';
import { sendTap, settleTap, type TapResult } from './clocking';
import { useSurroundings, type Surroundings } from './useSurroundings';

export interface Attendance extends Surroundings {
  records: Read<Output<'listAttendance'>>;
  /** What the button would record. */
  type: AttendanceType;
  shift: CurrentShift | null;
  offline: boolean;
  busy: boolean;
  /** The button has only just changed its meaning. */
  justTurned: boolean;
  /** A tap's answer was lost, and it is not yet known whether it was recorded. */
  unanswered: boolean;
  result: TapResult | undefined;
  tap: () => void;
  settle: () => void;
  mendAccess: () => void;
}

// Long enough that the second half of a double tap cannot undo the first on a fast network.
const turnPauseMs = 1200;

function useJustChanged(value: string | undefined): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), settled ? turnPauseMs : 0);
    return () => clearTimeout(timer);
  }, [settled, value]);
  return !!settled && settled !== value;
}

export function useAttendance(): Attendance {
  const { position } = useServices();
  const dispatch = useStoreDispatch();
  const { facility } = useMe();
  const onScreen = useOnScreen();
  const { recheck, ...surroundings } = useSurroundings(onScreen);
  const profile = useRead('getMe', {}, { save: false });
  const records = useRead('listAttendance', {});
  const shift = useRead('getHome', {}).data?.shift ?? null;
  const offline = useStoreValue(selectOffline);
  const unanswered = useStoreValue((state) => state.attendance.unansweredTapId !== null);
  const [result, setResult] = useState<TapResult>();
  const [busy, setBusy] = useState(false);
  const underWay = useRef<AbortController>(undefined);

  // The new record shows at once, whether or not the list can be read again.
  const listed = records.data?.items;
  const newest = result?.kind === 'recorded' ? result.record : undefined;
  const items =
    listed && newest && newest.seq > (listed[0]?.seq ?? 0)
      ? [newest, ...listed].slice(0, recentRecordCount)
      : listed;
  const type = nextAttendanceType(items?.[0]);

  async function run(
    step: (signal: AbortSignal) => Thunk<Promise<TapResult | undefined>>,
  ): Promise<void> {
    if (underWay.current) return;
    underWay.current = new AbortController();
    setBusy(true);
    try {
      const outcome = await dispatch(step(underWay.current.signal));
      await recheck();
      setResult(outcome);
      // A refusal may come of a facility or a last record that has changed since it was read.
      if (outcome?.kind === 'refused') void Promise.all([profile.reload(), records.reload()]);
      if (outcome?.kind === 'recorded') dispatch(refreshAreas(['attendance', 'home', 'shifts']));
    } finally {
      underWay.current = undefined;
      setBusy(false);
    }
  }

  useEffect(() => {
    if (!onScreen) return undefined;
    return () => underWay.current?.abort();
  }, [onScreen]);

  const settle = (): void => void run(settleTap);
  const settleByItself = useEffectEvent(settle);
  useEffect(() => {
    if (!unanswered || offline || !onScreen) return undefined;
    const timer = setTimeout(settleByItself);
    return () => clearTimeout(timer);
  }, [offline, onScreen, unanswered]);

  function mendAccess(): void {
    const { access = 'not_asked' } = surroundings;
    const step = access === 'not_asked' ? position.requestAccess() : position.openSettings(access);
    // If the system fails to show either, the button is still there to try again.
    void step.then(recheck, recheck);
  }

  return {
    ...surroundings,
    ...{ type, shift, offline, busy, unanswered, result, settle, mendAccess },
    records: { ...records, data: items && { items, nextCursor: null } },
    justTurned: useJustChanged(items && type),
    tap: () => void run((signal) => sendTap(type, facility, signal)),
  };
}
