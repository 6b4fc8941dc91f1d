import type { ReactElement } from 'react';
import { demoPassword, demoPeople } from '../../demo/people.ts';
import { memoryOf } from '../phone/memory';
import { keychainKey } from '../stand-ins/device';

const { daniel, maya, jonas, robert, priya, grace } = demoPeople;

/** `?password=` is for a database that was seeded with another. */
const password = new URLSearchParams(location.search).get('password') ?? demoPassword;

const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame);

/** Restarts the phone without its token and fills in the real sign-in form, as a password manager would. */
async function signIn(
  frame: HTMLIFrameElement,
  phoneName: string,
  username: string,
): Promise<void> {
  memoryOf(phoneName).delete(keychainKey);
  frame.contentWindow?.location.reload();
  await new Promise((resolve) => frame.addEventListener('load', resolve, { once: true }));

  const page = frame.contentDocument!;
  for (const [purpose, text] of Object.entries({ username, 'current-password': password })) {
    let input: HTMLInputElement | null;
    while (!(input = page.querySelector(`input[autocomplete=${purpose}]`))) await nextFrame();
    // Through the prototype, since React ignores a value that is set on the element itself.
    Reflect.set(Object.getPrototypeOf(input) as object, 'value', text, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
    await nextFrame();
  }
  page.querySelector<HTMLElement>('[aria-label="Sign in"]')?.click();
}

export function Logins({
  frame,
  phoneName,
}: {
  frame: HTMLIFrameElement;
  phoneName: string;
}): ReactElement {
  return (
    <fieldset className="logins">
      <legend>
        Sign in as{' '}
        <span>
          password <code>{password}</code>
        </span>
      </legend>
      {[daniel, maya, jonas, robert, priya, grace].map(({ username, fullName, roles }) => (
        <button key={username} onClick={() => void signIn(frame, phoneName, username)}>
          <strong>{fullName}</strong>
          <small>
            {username} · {roles.length === 4 ? 'every role' : (roles[1] ?? roles[0])}
          </small>
        </button>
      ))}
    </fieldset>
  );
}
