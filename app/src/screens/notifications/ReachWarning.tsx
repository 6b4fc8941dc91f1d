import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, TextButton } from '../../components';
import { useAlertReach } from './useAlertReach';

/** Android saves battery by default, and few people would look in Profile to find that out. */
export function ReachWarning(): ReactElement | null {
  const { t } = useTranslation('notifications', { keyPrefix: 'reach' });
  const { reach, mend } = useAlertReach();
  if (reach !== 'blocked' && reach !== 'battery_saving') return null;
  return (
    <Callout
      tone="warn"
      glyph={BellOff}
      title={t(`${reach}.title`)}
      message={t(`${reach}.remedy`)}
      action={<TextButton label={t('settings')} color="warn" onPress={mend} />}
    />
  );
}
