import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

/** The network between a server and its database, on loopback, so that it can be made to fail. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  /** Each socket's other side, for as long as anything passes between them. */
  const peers = new Map<Socket, Socket>();
  let silent = false;

  function adopt(socket: Socket) {
    sockets.add(socket);
    return socket
      .on('error', () => {})
      .on('data', (bytes) => peers.get(socket)?.write(bytes))
      .on('close', () => {
        peers.get(socket)?.end();
        peers.delete(socket);
        sockets.delete(socket);
      });
  }

  const relay = createServer({ noDelay: true }, (near) => {
    adopt(near);
    if (silent) return;
    const far = adopt(connect({ ...target, noDelay: true }));
    peers.set(near, far).set(far, near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const ownPort = (relay.address() as AddressInfo).port;
  const login = [user, password].filter(Boolean).map(encodeURIComponent).join(':');

  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    databaseUrl: `postgres://${login}@127.0.0.1:${ownPort}/${database}`,
    /** Breaks every connection, and both ends hear of it. */
    cut,
    /** As a stopped database: connections break and new ones are refused. Also ends the relay. */
    refuse() {
      relay.close();
      cut();
    },
    /** As a failed network: nothing passes on these connections ever again, and neither end hears. */
    silence() {
      silent = true;
      peers.clear();
    },
    /** New connections work again. */
    async restore() {
      silent = false;
      if (!relay.listening) await once(relay.listen(ownPort, '127.0.0.1'), 'listening');
    },
  };
}
