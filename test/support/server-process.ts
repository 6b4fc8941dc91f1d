import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { World } from './world.ts';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The built production server as a process of its own, on a world's database, logging to a file. */
export async function startServerProcess(
  world: Pick<World, 'databaseUrl' | 'files'>,
  env = {},
  args = ['--enable-source-maps', 'server/dist/main.js'],
) {
  const folder = mkdtempSync(join(tmpdir(), 'sitehand-log-'));
  const logFile = openSync(join(folder, 'log'), 'w');
  const readLog = () => readFileSync(join(folder, 'log'), 'utf8');
  const child = spawn(process.execPath, args, {
    env: {
      ...process.env,
      DATABASE_URL: world.databaseUrl,
      MEDIA_DIR: world.files.folder,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...env,
    },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exited = once(child, 'exit');

  let port: string | undefined;
  while (!(port = /"port":(\d+)/.exec(readLog())?.[1])) {
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${readLog()}`);
    await sleep(50);
  }

  const ended = exited.then(([code]) => {
    const log = readLog();
    rmSync(folder, { recursive: true });
    return { code, log };
  });

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    pid: child.pid!,
    memoryMb: () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
    cpuSeconds: () =>
      String(execFileSync('ps', ['-o', 'time=', '-p', String(child.pid)]))
        .split(':')
        .reduce((seconds, part) => seconds * 60 + Number(part), 0),
    /** Gives the exit code and all that it logged. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
