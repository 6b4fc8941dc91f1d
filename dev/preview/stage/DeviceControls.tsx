import { useSyncExternalStore, type ReactElement } from 'react';
import type { PhoneControls } from '../phone/main';
import { Choices } from './Choices';

export function DeviceControls({ handset, expireSignIn }: PhoneControls): ReactElement {
  const now = useSyncExternalStore(handset.watch, handset.get);
  return (
    <>
      <button className="wide" onClick={() => handset.set({ inForeground: !now.inForeground })}>
        {now.inForeground ? 'Put the app in the background' : 'Bring the app back'}
      </button>
      <Choices
        title="Position"
        labels={{
          on_site: 'On site',
          away: '500 m away',
          poor_accuracy: 'Poor accuracy',
          simulated: 'Simulated',
          no_fix: 'No fix',
        }}
        value={now.place}
        onChange={(place) => handset.set({ place })}
      />
      <Choices
        title="Network"
        labels={{
          facility_wifi: 'Facility Wi-Fi',
          other_wifi: 'Another Wi-Fi',
          unreadable: 'Name unreadable',
          mobile: 'Mobile data',
          offline: 'Offline',
        }}
        value={now.network}
        onChange={(network) => handset.set({ network })}
      />
      <Choices
        title="Location permission"
        labels={{
          granted: 'Granted',
          not_asked: 'Not yet asked',
          denied: 'Denied',
          blocked: 'Blocked',
          approximate: 'Approximate',
          switched_off: 'Location off',
        }}
        value={now.access}
        onChange={(access) => handset.set({ access })}
      />
      <Choices
        title="Notification settings"
        labels={{
          always: 'Allowed',
          blocked: 'Blocked',
          battery_saving: 'Battery saving',
          maker_decides: 'Battery manager',
          while_open: 'iPhone',
        }}
        value={now.alertReach}
        onChange={(alertReach) => handset.set({ alertReach })}
      />
      <Choices
        title="Alerts arrive by"
        labels={{ held: 'Held pull (release)', polling: 'Polling' }}
        value={now.channel}
        onChange={(channel) => handset.set({ channel })}
      />
      <button className="wide" onClick={() => void expireSignIn()}>
        Expire my sign-in
      </button>
    </>
  );
}
