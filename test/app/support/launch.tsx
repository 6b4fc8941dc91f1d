import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../app/App';
import type { Services } from '../../../app/src/services';
import { createHandset, type Conditions } from '../../../dev/preview/stand-ins/conditions';
import { standInDevice } from '../../../dev/preview/stand-ins/device';
import { createFakeApi } from '../../fake-api/fake-api';
import { standInMedia } from './media';
import { standInPdf } from './pdf';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T04:56:00Z') }));

/** Lets this much time pass, and everything that it sets off. */
export const pass = (ms = 200) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Twice, since what one drawing starts finishes only in the next. */
export const settle = async () => {
  await pass();
  await pass();
};

export const shows = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(0);
}

/** A phone with the whole app on it, talking to the fake API. Arrange things, then `launch` or `start`. */
export function testPhone(conditions: Partial<Conditions> = {}) {
  const fake = createFakeApi();
  const memory = new Map<string, string>();
  /** Answers the system's prompts; by default with the last choice, which agrees. */
  const ask = jest.fn(async (_question: string, choices: string[]) => choices.at(-1));
  const handset = createHandset(conditions, ask);
  const media = standInMedia();
  const services: Services = {
    ...standInDevice(handset, memory),
    api: fake.client,
    push: fake.notifications.push,
    media: media.services,
    pdf: standInPdf(),
    SiteMap: () => null,
  };
  let running;

  const phone = {
    ...{ fake, memory, ask, handset, media, services },
    /** Starts the app, or starts it again with what it has stored. */
    async launch() {
      running?.unmount();
      running = render(<App services={services} />);
      await settle();
    },
    async signIn(password = fake.directory.password) {
      await type('Corporate username', fake.directory.me.username);
      await type('Password', password);
      await press('Sign in');
    },
    async start() {
      await phone.launch();
      await phone.signIn();
      return phone;
    },
    async set(change: Partial<Conditions>) {
      act(() => handset.set(change));
      await settle();
    },
  };
  return phone;
}
