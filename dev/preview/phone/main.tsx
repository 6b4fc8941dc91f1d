import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';
import { App } from '../../../app/App';
import { demoFacility } from '../../demo/people.ts';
import { createHandset, type Conditions, type Handset } from '../stand-ins/conditions';
import { Launcher } from './Launcher';
import { memoryOf } from './memory';
import { previewServices } from './services';
import { askInDialog } from './system-dialog';

/** What the panel and the browser tests can do to this phone from outside the app. */
export interface PhoneControls {
  handset: Handset;
  /** Ends the sign-in on the server. The app learns of it from its next call. */
  expireSignIn: () => Promise<unknown>;
}

declare global {
  interface Window {
    phone?: PhoneControls;
  }
}

// Lists draw further rows on a timer, as on a phone. The browser's idle time can be seconds away.
InteractionManager.setDeadline(16);

const memory = memoryOf(new URLSearchParams(location.search).get('name') ?? 'first');
const remembered = JSON.parse(memory.get('conditions') ?? '{}') as Partial<Conditions>;
const handset = createHandset({ ...remembered, inForeground: true }, askInDialog);
handset.watch(() => memory.set('conditions', JSON.stringify(handset.get())));

const services = previewServices(handset, memory);
window.phone = { handset, expireSignIn: () => services.api.call('signOut', {}) };
createRoot(document.getElementById('root')!).render(<App services={services} />);
createRoot(document.getElementById('launcher')!).render(<Launcher handset={handset} />);

const wallClock = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: demoFacility.timeZone,
});
function showTime(): void {
  const time = wallClock.format(services.api.now());
  document.querySelector<HTMLElement>('#status-bar span')!.dataset.time = time;
}
showTime();
setInterval(showTime, 1000);
