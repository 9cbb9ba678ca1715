import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import which from 'which';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://wrenchline:wrenchline@127.0.0.1:5432/wrenchline_dev';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Reports a missing prerequisite in one line, without a stack trace. */
export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireGo(): void {
  if (!which.sync('go', { nothrow: true })) {
    exitWithMessage('Go was not found. Install Go 1.26 and add it to PATH.');
  }
}

export async function requireRedis(): Promise<void> {
  const { hostname, port, host } = new URL(REDIS_URL);
  if (!(await isPortOpen(hostname, Number(port || 6379)))) {
    exitWithMessage(`Redis is unreachable at ${host}. Start it or set REDIS_URL.`);
  }
}

export function isPortOpen(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port });
  return once(socket, 'connect')
    .then(Boolean, () => false)
    .finally(() => socket.destroy());
}

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  return path && existsSync(path)
    ? path
    : exitWithMessage('Chromium was not found. Install it or set CHROMIUM_PATH.');
}
