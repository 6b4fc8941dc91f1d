import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFacilityTime, useStoreValue, type Read } from '../../hooks';
import { selectOffline } from '../../redux/connection';
import { TextButton } from '../controls/TextButton';
import { Callout } from './Callout';

/** Shows above data that could not be brought up to date, and says how old it is. */
export function OfflineBanner({ read }: { read: Read<unknown> }): ReactElement | null {
  const { t } = useTranslation('kit');
  const clock = useFacilityTime();
  const offline = useStoreValue(selectOffline);
  const { data, error, fetching, savedAt } = read;
  if (data === undefined || !(offline || (error && !fetching))) return null;

  function age(): string {
    if (!savedAt) return t('offline.mayBeOld');
    return clock.daysAgo(savedAt) === 0
      ? t('offline.savedToday', { time: clock.time(savedAt) })
      : t('offline.savedEarlier', { when: clock.dayAndTime(savedAt) });
  }

  return (
    <Callout
      tone="warn"
      glyph={CloudOff}
      title={t(offline ? 'offline.title' : 'offline.notUpdated')}
      message={age()}
      action={<TextButton label={t('retry')} color="warn" onPress={() => void read.reload()} />}
    />
  );
}
