import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** A reverse proxy on loopback that passes on only whole answers, and drops silent connections. */
export async function startBufferingProxy(serverUrl: string, dropAfterMs: number) {
  const proxy = createServer(async (req, res) => {
    const upstream = request(serverUrl, {
      method: req.method,
      path: req.url,
      headers: req.headers,
    });
    res.on('close', () => res.writableEnded || upstream.destroy());
    try {
      const [answer] = await once(req.pipe(upstream), 'response');
      const body = await buffer(answer);
      res.writeHead(answer.statusCode, answer.headers).end(body);
    } catch {
      res.destroy();
    }
  }).setTimeout(dropAfterMs);
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    close: () => proxy.close().closeAllConnections(),
  };
}
