import { useSyncExternalStore, type ReactElement } from 'react';
import logo from '../logo.svg';
import type { Handset } from '../stand-ins/conditions';
import { tapInTray } from '../stand-ins/system-alerts';
import './launcher.css';

/** The phone's own screen, which covers the app while that is in the background. */
export function Launcher({ handset }: { handset: Handset }): ReactElement | null {
  const { inForeground, tray } = useSyncExternalStore(handset.watch, handset.get);
  if (inForeground) return null;
  return (
    <section className="launcher" aria-label="System notifications">
      <div className="tray">
        {tray.map((alert) => (
          <button key={alert.id} onClick={() => tapInTray(handset, alert)}>
            <img src={logo} alt="" width={38} />
            <strong>{alert.title}</strong>
            <span>{alert.body}</span>
          </button>
        ))}
        {tray.length === 0 && <p>Sitehand is in the background. Its alerts will show here.</p>}
      </div>
      <button className="app" onClick={() => handset.set({ inForeground: true })}>
        <img src={logo} alt="" width={60} />
        Sitehand
      </button>
    </section>
  );
}
