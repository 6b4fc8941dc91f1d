import { useState, useSyncExternalStore, type ReactElement } from 'react';
import logo from '../logo.svg';
import type { PhoneControls } from '../phone/main';
import { Choices } from './Choices';
import { DeviceControls } from './DeviceControls';
import { Logins } from './Logins';
import { OperatorControl } from './OperatorControl';

type PhoneName = 'first' | 'second';
type Loaded = Partial<Record<PhoneName, { frame: HTMLIFrameElement; controls?: PhoneControls }>>;

const phoneSize = { width: 414, height: 868 };
const panelWidth = 420;

function watchWindow(onResize: () => void): () => void {
  addEventListener('resize', onResize);
  return () => removeEventListener('resize', onResize);
}

export function Stage(): ReactElement {
  const [names, setNames] = useState<PhoneName[]>(['first']);
  const [chosen, setChosen] = useState<PhoneName>('first');
  const [loaded, setLoaded] = useState<Loaded>({});
  const zoom = useSyncExternalStore(watchWindow, () =>
    Math.max(
      0.5,
      Math.min(
        1,
        (innerHeight - 32) / phoneSize.height,
        (innerWidth - panelWidth - 96) / (names.length * phoneSize.width),
      ),
    ),
  );
  const paired = names.length > 1;
  const { frame, controls } = loaded[chosen] ?? {};

  function togglePair(): void {
    setNames(paired ? ['first'] : ['first', 'second']);
    setChosen(paired ? 'first' : 'second');
    setLoaded({ first: loaded.first });
  }

  return (
    <main>
      {names.map((name) => (
        <div key={name} className="phone" data-chosen={paired && name === chosen} style={{ zoom }}>
          <iframe
            title={`The ${name} phone`}
            src={`/phone.html?name=${name}`}
            onLoad={({ currentTarget }) => {
              const phone = { frame: currentTarget, controls: currentTarget.contentWindow?.phone };
              setLoaded((others) => ({ ...others, [name]: phone }));
            }}
          />
        </div>
      ))}
      <aside>
        <header>
          <img src={logo} alt="" width={44} />
          <div>
            <h1>Sitehand preview</h1>
            <p>The real app and server, on a make-believe phone.</p>
          </div>
        </header>
        <button className="wide" onClick={togglePair}>
          {paired ? 'Put the second phone away' : 'Add a second phone'}
        </button>
        {paired && (
          <Choices
            title="This panel sets"
            labels={{ first: 'Left phone', second: 'Right phone' }}
            value={chosen}
            onChange={setChosen}
          />
        )}
        {frame && <Logins frame={frame} phoneName={chosen} />}
        {controls && <DeviceControls {...controls} />}
        <OperatorControl />
      </aside>
    </main>
  );
}
