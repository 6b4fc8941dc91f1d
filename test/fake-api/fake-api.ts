import {
  contract,
  mayCall,
  type Checked,
  type Output,
  type Refusal,
  type RouteName,
} from '@sitehand/core';
import type { ApiClient } from '../../app/src/services/api';
import { noAnswer } from '../../app/src/utils/failures';
import { fakeApprovals } from './approvals';
import { fakeAttendance } from './attendance';
import { fakeDirectory } from './directory';
import { fakeMedia } from './media';
import { fakeNotifications } from './notifications';
import { fakeRequests } from './requests';
import { fakeShifts } from './shifts';
import { fakeStock } from './stock';
import { fakeWorkOrders } from './work-orders';

/** Each answers from its area's fixtures, or throws a rule's refusal. */
export type FakeRoutes = { [Name in RouteName]?: (input: Checked<Name>) => Output<Name> };

/** With `drop`, the call takes effect and only its answer is lost. With `timeout`, it never arrives. */
type Fault = 401 | 422 | 423 | 500 | 'timeout' | 'drop' | Omit<Refusal, 'ok'>;

const stockErrors = {
  401: { status: 401, code: 'not_signed_in', message: 'Sign in to continue' },
  422: { status: 422, code: 'refused', message: 'Refused by a rule' },
  423: { status: 423, code: 'account_locked', message: 'Account locked, contact IT' },
  500: { status: 500, code: 'internal', message: 'Something went wrong on the server' },
};

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** The API in memory, for screen tests. It is thin: what the server decides is tested on the server. */
export function createFakeApi() {
  const directory = fakeDirectory();
  const approvals = fakeApprovals(directory);
  const attendance = fakeAttendance(directory);
  const media = fakeMedia();
  const notifications = fakeNotifications(directory);
  const shifts = fakeShifts(directory);
  const stock = fakeStock(directory);
  const areas = {
    directory,
    approvals,
    attendance,
    media,
    notifications,
    requests: fakeRequests(directory, media),
    shifts,
    workOrders: fakeWorkOrders(directory),
    stock,
  };

  const routes: FakeRoutes = {
    ...Object.assign({}, ...Object.values(areas).map((area) => area.routes)),
    checkHealth: () => ({ status: 'ok' }),
    getHome: () => Object.assign({}, ...Object.values(areas).map((area) => area.home?.())),
  };
  const faults: Partial<Record<RouteName, Fault[]>> = {};
  let token: string | null = null;

  function answer(name: RouteName, input: object, bearer: string | null) {
    const { access, input: schema, output } = contract[name];
    if (access !== 'anyone' && !directory.tokens.has(bearer)) return { error: stockErrors[401] };
    if (!mayCall(access, directory.me.roles))
      throw new Error(`The app called ${name} without the role for it`);
    try {
      return { data: output.parse(routes[name](schema.parse(input))) };
    } catch (error) {
      if (error instanceof Error) throw error;
      return { error };
    }
  }

  const client: ApiClient = {
    async call(name, input, { timeoutMs = 15_000 } = {}) {
      const [fault, bearer] = [faults[name]?.shift(), token];
      fake.calls.push({ name, input });
      if (fault === 'timeout') await wait(timeoutMs);
      else if (fake.delayMs) await wait(fake.delayMs);
      if (fault === 'drop') answer(name, input, bearer);
      if (!fake.reachable || fault === 'drop' || fault === 'timeout') return { error: noAnswer() };
      if (fault) return { error: typeof fault === 'number' ? stockErrors[fault] : fault };
      return answer(name, input, bearer);
    },
    locate: (name, input) => ({
      uri: `fake://${name}/${input.id}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    setToken: (next) => void (token = next),
    now: () => Date.now(),
  };

  const fake = {
    ...areas,
    client,
    routes,
    reachable: true,
    delayMs: 0,
    calls: [] as { name: RouteName; input: object }[],
    inputsOf: (name: RouteName) =>
      fake.calls.filter((call) => call.name === name).map((call) => call.input),
    failNext: (name: RouteName, fault: Fault) => void (faults[name] ??= []).push(fault),
  };
  return fake;
}
