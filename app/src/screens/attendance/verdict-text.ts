import { hourMs, type AttendanceRecord, type Facility } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Glyph } from '../../components';
import { i18next } from '../../i18n';
import type { Tone } from '../../themes';
import { formatDuration, type FacilityTime } from '../../utils/facility-time';
import { judgeSurroundings } from './clocking';
import { arrivalLine, shiftLine } from './shift-text';
import type { Attendance } from './useAttendance';

export interface VerdictText {
  glyph: Glyph;
  tone: Tone;
  title: string;
  hint: string;
}

const t = i18next.getFixedT(null, 'attendance');

// A clock-out after so long is usually yesterday's forgotten one, made on arriving for work.
const longStayMs = 12 * hourMs;

/** The refusals that there is advice for. */
const glyphs = {
  already_in: CircleAlert,
  mismatch: CircleAlert,
  mock_location: MapPinOff,
  no_fix: Crosshair,
  not_in: CircleAlert,
  not_recorded: CloudOff,
  offline: CloudOff,
  outside_area: MapPinX,
  poor_accuracy: Crosshair,
  stale_fix: Crosshair,
  wifi_unreadable: WifiOff,
  wrong_wifi: WifiOff,
};

const hasAdvice = (code: string): code is keyof typeof glyphs => code in glyphs;

function obstacle(
  { code, message }: { code: string; message: string },
  { wifi }: Attendance,
  { allowedSsids }: Facility,
): VerdictText {
  if (!hasAdvice(code))
    return { glyph: CircleAlert, tone: 'warn', title: message, hint: t('advice.other') };
  const text = { glyph: glyphs[code], tone: 'warn', title: message } as const;
  if (code === 'offline' && wifi && wifi.kind !== 'none')
    return { ...text, title: t('unreachable.title'), hint: t('unreachable.hint') };
  if (code !== 'wrong_wifi') return { ...text, hint: t(`advice.${code}`) };
  if (allowedSsids.length === 0) return { ...text, hint: t('advice.noNetworks') };
  if (wifi?.kind === 'wifi' && allowedSsids.includes(wifi.ssid))
    return { ...text, hint: t('advice.unknownAccessPoint') };
  return {
    ...text,
    hint: t('advice.wrong_wifi', { networks: allowedSsids.slice(0, 2).join(t('advice.or')) }),
  };
}

function recorded(
  { type, at }: AttendanceRecord,
  { records, shift }: Attendance,
  clock: FacilityTime,
): VerdictText {
  const text = {
    glyph: Check,
    tone: 'accent',
    title: t(`recorded.${type}`, { time: clock.time(at) }),
  } as const;
  const before = records.data?.items[1];
  if (type === 'in' || !before) {
    return { ...text, hint: arrivalLine(at, shift) ?? t('recorded.verified') };
  }
  const stayMs = Date.parse(at) - Date.parse(before.at);
  return {
    ...text,
    hint:
      stayMs > longStayMs
        ? t('recorded.longStay')
        : t('recorded.after', { stay: formatDuration(stayMs) }),
  };
}

/** The headline over the checks: the first thing that the person needs to know. */
export function verdictText(
  attendance: Attendance,
  facility: Facility,
  clock: FacilityTime,
): VerdictText {
  const { access, fix, wifi, type, result, busy, unanswered, offline, records, shift } = attendance;
  const last = records.data?.items[0];

  if (busy)
    return { glyph: LocateFixed, tone: 'info', title: t('busy.title'), hint: t('busy.hint') };
  if (unanswered)
    return {
      glyph: CloudOff,
      tone: 'warn',
      title: t('unanswered.title'),
      hint: t('unanswered.hint'),
    };
  if (access && access !== 'granted') {
    const look =
      access === 'not_asked'
        ? ({ glyph: MapPin, tone: 'info' } as const)
        : ({ glyph: MapPinOff, tone: 'warn' } as const);
    return { ...look, title: t(`access.${access}.title`), hint: t(`access.${access}.hint`) };
  }
  if (result?.kind === 'recorded' && result.record.id === last?.id) {
    return recorded(last, attendance, clock);
  }

  const live = offline
    ? ({ ok: false, code: 'offline', message: t('refusals.offline') } as const)
    : fix && wifi && judgeSurroundings(facility, fix, wifi);
  const refusal = result?.kind === 'refused' ? result : undefined;
  const outdated = refusal?.watched && live && (live.ok || live.code !== refusal.code);
  if (refusal && !outdated) {
    const text = obstacle(refusal, attendance, facility);
    return { ...text, tone: 'bad', hint: `${t('nothingRecorded')} ${text.hint}` };
  }

  if (!live)
    return {
      glyph: LocateFixed,
      tone: 'neutral',
      title: t('searching.title'),
      hint: t('searching.hint'),
    };
  if (!live.ok) return obstacle(live, attendance, facility);
  const ready = { glyph: ShieldCheck, tone: 'good', title: t(`ready.${type}`) } as const;
  if (refusal) return { ...ready, hint: t('ready.tapAgain') };
  const day = last?.type === 'in' ? inSince(last, clock) : clock.local().format('ddd D MMM');
  return { ...ready, hint: shift ? `${day} · ${shiftLine(shift)}` : day };
}

/** "In since 07:56", or for a stay over midnight "In since yesterday 21:55". */
export function inSince({ at }: AttendanceRecord, clock: FacilityTime): string {
  const when = (['today', 'yesterday'] as const)[clock.daysAgo(at)] ?? 'earlier';
  return t(`since.${when}`, { day: clock.day(at), time: clock.time(at) });
}
