import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, type ButtonProps } from '../../components';
import { useCramped } from '../../hooks';
import type { Attendance } from './useAttendance';

export function ClockButtons(attendance: Attendance): ReactElement {
  const { t } = useTranslation('attendance');
  const {
    type,
    access = 'granted',
    wifi,
    busy,
    justTurned,
    unanswered,
    records,
    tap,
    settle,
    mendAccess,
  } = attendance;
  const locked = !busy && (unanswered || access !== 'granted');

  function remedy(): ButtonProps | undefined {
    if (unanswered && !busy)
      return { label: t('buttons.checkAgain'), glyph: RotateCw, onPress: settle };
    if (access === 'not_asked')
      return { label: t('buttons.allow'), glyph: MapPin, onPress: mendAccess };
    if (access === 'granted' && wifi?.kind !== 'unreadable') return undefined;
    return { label: t('buttons.settings'), glyph: Settings, onPress: mendAccess };
  }
  const second = remedy();
  const wordsOnly = useCramped() && second ? { glyph: undefined } : {};

  return (
    <Row>
      <Button
        grow
        label={t(`buttons.${type}`)}
        variant={type === 'in' ? 'accent' : 'ink'}
        glyph={locked ? Lock : type === 'in' ? LogIn : LogOut}
        disabled={locked || !records.data}
        busy={busy}
        inert={justTurned}
        onPress={tap}
        {...wordsOnly}
      />
      {second && <Button grow variant={locked ? 'accent' : 'outline'} {...second} {...wordsOnly} />}
    </Row>
  );
}
