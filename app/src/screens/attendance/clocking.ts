import {
  judgePresence,
  type AttendanceRecord,
  type AttendanceType,
  type Facility,
  type Ruling,
} from '@sitehand/core';
import { i18next } from '../../i18n';
import { tapSent, tapSettled } from '../../redux/attendance';
import { callApi, confirmOnline } from '../../redux/call-api';
import type { Thunk } from '../../redux/store';
import type { WifiReading } from '../../services/network';
import type { Fix } from '../../services/position';
import { mayHaveLanded } from '../../utils/failures';
import { takeFix } from './take-fix';

export type TapResult =
  | { kind: 'recorded'; record: AttendanceRecord }
  /** `watched` if the live checks will show when its cause has gone. */
  | { kind: 'refused'; code: string; message: string; watched: boolean };

function phoneRefusal(
  code: 'offline' | 'no_access' | 'no_fix' | 'interrupted' | 'not_recorded',
): TapResult {
  return {
    kind: 'refused',
    code,
    watched: code === 'offline' || code === 'no_access',
    message: i18next.t(`attendance:refusals.${code}`),
  };
}

/** The shared presence rule, telling a Wi-Fi name that cannot be read from a wrong one. */
export function judgeSurroundings(
  facility: Facility,
  fix: Fix,
  wifi: WifiReading,
): Ruling & { distanceM: number } {
  const ruling = judgePresence(facility, {
    ...fix,
    ...(wifi.kind === 'wifi' ? wifi : { ssid: null }),
  });
  if (ruling.ok || ruling.code !== 'wrong_wifi' || wifi.kind !== 'unreadable') return ruling;
  return {
    ...ruling,
    code: 'wifi_unreadable',
    message: i18next.t('attendance:refusals.wifi_unreadable'),
  };
}

/** Finds out what became of a tap whose answer was lost. Gives nothing while it cannot. */
export const settleTap =
  (): Thunk<Promise<TapResult | undefined>> => async (dispatch, getState) => {
    const { unansweredTapId } = getState().attendance;
    const { data } = await dispatch(callApi('listAttendance', {}));
    if (!data) return undefined;
    dispatch(tapSettled());
    const record = data.items.find(({ id }) => id === unansweredTapId);
    return record ? { kind: 'recorded', record } : phoneRefusal('not_recorded');
  };

/** One tap of the button. What the phone itself refuses is never sent. */
export const sendTap =
  (
    type: AttendanceType,
    facility: Facility,
    signal: AbortSignal,
  ): Thunk<Promise<TapResult | undefined>> =>
  async (dispatch, _getState, { position, network, device }) => {
    if ((await position.checkAccess()) !== 'granted') return phoneRefusal('no_access');
    if (!(await dispatch(confirmOnline()))) return phoneRefusal('offline');

    const heldFix = await takeFix(position, facility, signal);
    if (!heldFix) return phoneRefusal(signal.aborted ? 'interrupted' : 'no_fix');
    const [wifi, deviceId] = await Promise.all([network.readWifi(), device.id()]);
    const fix = heldFix();
    const ruling = judgeSurroundings(facility, fix, wifi);
    if (!ruling.ok) return { ...ruling, kind: 'refused', watched: true };

    const id = device.newId();
    const { ssid = null, bssid = null } = wifi.kind === 'wifi' ? wifi : {};
    dispatch(tapSent(id));
    const { data: record, error } = await dispatch(
      callApi('recordAttendance', {
        ...fix,
        id,
        type,
        ssid,
        bssid,
        deviceId,
        distanceM: ruling.distanceM,
        verified: true,
      }),
    );
    if (error && mayHaveLanded(error)) return dispatch(settleTap());
    dispatch(tapSettled());
    if (error?.status === 401) return phoneRefusal('interrupted');
    return error ? { ...error, kind: 'refused', watched: false } : { kind: 'recorded', record };
  };
