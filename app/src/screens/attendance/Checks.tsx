import {
  isFacilityWifi,
  judgePosition,
  maxAccuracyM,
  shownMetres,
  type Facility,
} from '@sitehand/core';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { RowCard } from '../../components';
import { useMe } from '../../hooks';
import { i18next } from '../../i18n';
import { CheckRow, type Finding } from './CheckRow';
import type { Surroundings } from './useSurroundings';

const t = i18next.getFixedT(null, 'attendance', 'checks');

const passedIf = (passed: boolean, value: string): Finding => ({
  state: passed ? 'passed' : 'failed',
  value,
});
const searching = (): Finding => ({ state: 'checking', value: t('searching') });

function location({ access = 'granted', fix }: Surroundings, facility: Facility): Finding {
  if (access === 'not_asked') return { state: 'unknown', value: t('unknown') };
  if (access !== 'granted') return passedIf(false, t(`access.${access}`));
  if (!fix) return searching();
  if (fix.mocked) return passedIf(false, t('simulated'));
  const ruling = judgePosition(facility, fix);
  const value = t('away', { metres: shownMetres(ruling.distanceM, facility.radiusM) });
  return !ruling.ok && ruling.code === 'poor_accuracy'
    ? { state: 'unknown', value }
    : passedIf(ruling.ok, value);
}

function accuracy({ access = 'granted', fix }: Surroundings): Finding {
  if (access !== 'granted') return { state: 'unknown', value: t('unknown') };
  if (!fix) return searching();
  return passedIf(
    fix.accuracyM <= maxAccuracyM,
    t('margin', { metres: shownMetres(fix.accuracyM, maxAccuracyM) }),
  );
}

function network({ access, wifi }: Surroundings, facility: Facility): Finding {
  if (!wifi) return searching();
  if (wifi.kind === 'wifi') return passedIf(isFacilityWifi(facility, wifi), wifi.ssid);
  // Without location access the name is always withheld, which is no fault of the network's.
  const excused = wifi.kind === 'unreadable' && access !== 'granted';
  return { state: excused ? 'unknown' : 'failed', value: t(`network.${wifi.kind}`) };
}

export function Checks(surroundings: Surroundings): ReactElement {
  const { facility } = useMe();
  return (
    <RowCard>
      <CheckRow
        glyph={MapPin}
        name={t('location')}
        rule={t('locationRule', { metres: facility.radiusM })}
        {...location(surroundings, facility)}
      />
      <CheckRow
        glyph={Crosshair}
        name={t('accuracy')}
        rule={t('accuracyRule', { metres: maxAccuracyM })}
        {...accuracy(surroundings)}
      />
      <CheckRow
        glyph={Wifi}
        name={t('wifi')}
        rule={t('wifiRule')}
        {...network(surroundings, facility)}
      />
    </RowCard>
  );
}
