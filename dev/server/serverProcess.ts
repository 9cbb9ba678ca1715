import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { SERVER_BINARY } from './binary';

const POLL_INTERVAL_MS = 50;

export type ServerEnvironment = Record<string, string> & { LISTEN_ADDRESS: string };

/** Runs `wrenchline serve`, prints its warnings and errors, and resolves to a stop function once it is ready. */
export async function startServerProcess(
  environment: ServerEnvironment,
): Promise<() => Promise<void>> {
  const child = spawn(SERVER_BINARY, ['serve'], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  createInterface({ input: child.stdout }).on('line', line => {
    if (!line.includes('"level":"INFO"')) {
      console.error(line);
    }
  });

  do {
    await sleep(POLL_INTERVAL_MS);
    if (child.exitCode !== null) {
      throw new Error(`wrenchline serve exited with code ${child.exitCode}`);
    }
  } while (!(await isServerReady(environment.LISTEN_ADDRESS)));

  return async () => {
    child.kill('SIGTERM');
    await exit;
  };
}

export function isServerReady(listenAddress: string): Promise<boolean> {
  return fetch(`http://${listenAddress}/readyz`).then(
    response => response.ok,
    () => false,
  );
}
