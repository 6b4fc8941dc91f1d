import BatteryLow from 'lucide-react-native/icons/battery-low';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Icon,
  IconDisc,
  ListRow,
  Sheet,
  StatusBadge,
  Typography,
  type Look,
} from '../../components';
import { useStoreValue } from '../../hooks';
import { selectOffline } from '../../redux/connection';
import type { AlertReach } from '../../services/system-alerts';
import { useAlertReach } from './useAlertReach';

const looks: Record<AlertReach | 'offline', Look & { mendable?: true }> = {
  always: { glyph: Check, tone: 'good' },
  maker_decides: { glyph: Check, tone: 'good', mendable: true },
  battery_saving: { glyph: BatteryLow, tone: 'warn', mendable: true },
  blocked: { glyph: BellOff, tone: 'bad', mendable: true },
  while_open: { glyph: Smartphone, tone: 'info' },
  offline: { glyph: CloudOff, tone: 'warn' },
};

/** Profile's row: whether alerts can reach this phone, and behind it why not and how to mend it. */
export function AlertsRow(): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'reach' });
  const { reach, mend } = useAlertReach();
  const offline = useStoreValue(selectOffline);
  const [explaining, setExplaining] = useState(false);
  const state = offline && reach !== 'blocked' ? 'offline' : reach;
  const row = { title: t('title'), leading: <Icon glyph={BellRing} color="soft" /> };
  if (!state) return <ListRow {...row} />;

  const { mendable, ...look } = looks[state];
  return (
    <>
      <ListRow
        {...row}
        trailing={<StatusBadge {...look} label={t(`${state}.badge`)} />}
        onPress={() => setExplaining(true)}
      />
      <Sheet
        visible={explaining}
        onClose={() => setExplaining(false)}
        title={t(`${state}.title`)}
        leading={<IconDisc {...look} size={44} />}
      >
        <Typography>{t(`${state}.advice`)}</Typography>
        <Typography variant="label" color="soft">
          {t('signInNote')}
        </Typography>
        {mendable && <Button label={t('openSettings')} onPress={mend} />}
      </Sheet>
    </>
  );
}
