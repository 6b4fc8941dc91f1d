import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createPullChannel } from '../../app/adapters/alerts/pull-channel.ts';
import { createApiClient } from '../../app/adapters/http.ts';
import { createPollingChannel } from '../../dev/preview/stand-ins/polling-channel.ts';
import { startBufferingProxy } from '../support/buffering-proxy.ts';
import { channelPhone } from '../support/channel-phone.ts';
import { worldForFile } from '../support/file-world.ts';
import { fromOneTo, seqsOf, tell } from '../support/notices.ts';
import { addCrew } from '../support/work-orders.ts';

const world = await worldForFile();

const until = (condition: () => unknown) =>
  vi.waitUntil(condition, { timeout: 20_000, interval: 10 });
const signIn = async ({ username, password }) =>
  (await world.stranger.must('signIn', { username, password })).accessToken;

describe.each([
  ['the release channel', createPullChannel, 25],
  ['the polling channel', (parts) => createPollingChannel(parts, 25), 5],
])('%s', (_, createChannel, secondsPerAsk) => {
  async function workersPhone({ url = world.url, speedUp = 1 } = {}) {
    const crew = await addCrew(world);
    const api = createApiClient(url);
    const answers = [];
    async function call(name, input, options) {
      const waitS = input.waitS && input.waitS / speedUp;
      const answer = await api.call(name, { ...input, waitS }, options);
      answers.push(answer);
      return answer;
    }
    const phone = channelPhone(createChannel, { ...api, call });
    onTestFinished(() => phone.close());
    const token = await phone.launch(crew.worker.token);
    await until(() => answers.length > 0);

    return {
      ...{ ...crew, phone, token, answers },
      assign: async () => (await crew.addOrder('assigned')).id,
      /** All that was delivered, once the alert about this record is among it. */
      async deliveredUpTo(targetId: string) {
        const delivered = () => phone.items().map((item) => item.targetId);
        await until(() => delivered().includes(targetId));
        return delivered();
      },
    };
  }

  async function behindProxy(dropAfterMs: number, options = {}) {
    const proxy = await startBufferingProxy(world.url, dropAfterMs);
    onTestFinished(proxy.close);
    return workersPhone({ url: proxy.url, ...options });
  }

  test('N1: orders assigned while the phone is offline, and as it reconnects, arrive once each', async () => {
    const { phone, worker, assign, deliveredUpTo } = await workersPhone();
    phone.handset.set({ network: 'offline' });
    const orders = [await assign(), await assign()];
    expect(phone.messages).toEqual([]);

    const third = assign();
    phone.handset.set({ network: 'mobile' });
    orders.push(await third);

    expect(await deliveredUpTo(orders[2])).toEqual(orders);
    const { items } = await worker.must('listNotifications', {});
    expect(items.map(({ targetId }) => targetId)).toEqual(orders.toReversed());
  });

  test('N2: after a restart only what is new is raised, and the old one stays read', async () => {
    const { phone, worker, assign, deliveredUpTo } = await workersPhone();
    const old = await assign();
    await deliveredUpTo(old);
    await worker.must('markNotificationsRead', { upToSeq: 1 });

    phone.close();
    const whileClosed = await assign();
    await phone.launch(worker.token);
    const fresh = await assign();

    expect(await deliveredUpTo(fresh)).toEqual([old, whileClosed, fresh]);
    const { items } = await worker.must('listNotifications', {});
    expect(items.map(({ read }) => read)).toEqual([false, false, true]);
  });

  test("N3: a shared phone raises only the second worker's alert, under the same token", async () => {
    const { phone, token, colleague, supervisor, addOrder, assign, deliveredUpTo } =
      await workersPhone();
    const ones = await assign();
    await deliveredUpTo(ones);

    expect(await phone.launch(await signIn(colleague))).toBe(token);
    await assign();
    const { id: twos } = await addOrder();
    await supervisor.must('assignOrder', { id: twos, assigneeId: colleague.id });

    expect(await deliveredUpTo(twos)).toEqual([ones, twos]);
  });

  test('N4: behind a buffering proxy an alert arrives with no call lost', async () => {
    const { answers, assign, deliveredUpTo } = await behindProxy(60_000);
    const order = await assign();

    expect(await deliveredUpTo(order)).toEqual([order]);
    expect(answers.filter(({ error }) => error)).toEqual([]);
  });

  // The third figure shortens the pull's wait and the proxy's patience alike.
  test.each([
    [60, 600, 150],
    [15, 75, 30],
  ])(
    'N5: behind a proxy that drops connections silent for %i s, an alert arrives once after %i quiet seconds',
    async (dropAfterS, quietS, speedUp) => {
      const { answers, assign, deliveredUpTo } = await behindProxy((dropAfterS * 1000) / speedUp, {
        speedUp,
      });
      await until(() => answers.length > quietS / secondsPerAsk);
      const orders = [await assign(), await assign()];

      expect(await deliveredUpTo(orders[1])).toEqual(orders);
    },
  );

  test('a long backlog comes as one message', async () => {
    const { phone, worker } = await workersPhone();
    await tell(world, worker, {}, 230);
    await until(() => phone.messages.length);

    expect(seqsOf(phone.messages[0].items)).toEqual(fromOneTo(230));
  });

  test('an ended sign-in is reported, and signing in again replays nothing', async () => {
    const { phone, worker, assign, deliveredUpTo } = await workersPhone();
    await worker.must('signOut', {});
    await assign();
    await until(() => phone.messages.length);
    expect(phone.messages).toEqual([{ kind: 'signInEnded' }]);

    const accessToken = await signIn(worker);
    const beforeRegistering = await assign();
    await phone.launch(accessToken);

    expect(await deliveredUpTo(beforeRegistering)).toEqual([beforeRegistering]);
  });

  test('a token that the server has lost, or a bookmark that the phone cannot read, stops nothing', async () => {
    const { phone, token, worker, assign, deliveredUpTo } = await workersPhone();
    phone.memory.set('alerts.bookmark', '{"tok');
    expect(await phone.launch(worker.token)).not.toBe(token);
    const first = await assign();
    await deliveredUpTo(first);

    await world.sql('delete from device_tokens where user_id = $1', [worker.id]);
    const second = await assign();

    expect(await deliveredUpTo(second)).toEqual([first, second]);
  });
});
