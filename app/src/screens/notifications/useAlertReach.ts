import { useEffect, useState } from 'react';
import { useServices } from '../../services';
import type { AlertReach } from '../../services/system-alerts';

/** Whether alerts get through to this phone. It is checked again on each return from Settings. */
export function useAlertReach(): { reach: AlertReach | undefined; mend: () => void } {
  const { device, systemAlerts } = useServices();
  const [reach, setReach] = useState<AlertReach>();

  useEffect(() => {
    const check = (): void => void systemAlerts.checkReach().then(setReach);
    check();
    return device.watchForeground(check);
  }, [device, systemAlerts]);

  return { reach, mend: () => reach && systemAlerts.mend(reach) };
}
