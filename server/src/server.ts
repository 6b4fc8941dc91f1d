import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { assembleJobs, assembleRoutes } from './areas.ts';
import { createApp, serverFor, type TrustProxy } from './http/app.ts';
import { schedule } from './jobs.ts';
import { listenForNotifications } from './notifications/listener.ts';
import { createWaitingRoom } from './notifications/waiting-room.ts';
import type { Parts } from './parts.ts';

interface ServerAddress {
  host: string;
  port: number;
  trustProxy?: TrustProxy;
}

interface RunningServer {
  port: number;
  /** Takes no new calls, and resolves once those under way are answered. */
  stop: () => Promise<void>;
}

const stopGraceMs = 10_000;

export async function createServer(
  parts: Parts,
  { host, port, trustProxy = 0 }: ServerAddress,
): Promise<RunningServer> {
  const room = createWaitingRoom();
  const http = serverFor(createApp(parts, assembleRoutes(parts, room), trustProxy));
  // Longer than a proxy keeps an idle connection, so that it never reuses one that we just closed.
  http.keepAliveTimeout = 75_000;
  await once(http.listen({ host, port, backlog: 4096 }), 'listening');
  const stoppers = [
    listenForNotifications(parts, room),
    ...assembleJobs(parts).map((job) => schedule(parts, job)),
  ];

  return {
    port: (http.address() as AddressInfo).port,
    async stop() {
      room.close();
      const sweep = setInterval(() => http.closeIdleConnections(), 100);
      const deadline = setTimeout(() => http.closeAllConnections(), stopGraceMs);
      await Promise.all([once(http.close(), 'close'), ...stoppers.map((stop) => stop())]);
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
