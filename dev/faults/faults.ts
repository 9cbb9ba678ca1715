import { renameSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Installation } from './installation';
import { waitForCondition } from './waitForCondition';
import type { Workload } from './Workload';

const OUTAGE_MS = 3_000;
const KILL_COUNT = 10;

/** Causes a failure, requires the service that must survive it, and ends the failure. */
type Fault = (installation: Installation, workload: Workload) => Promise<void>;

export const FAULTS: Record<string, Fault> = {
  killServer,
  freezeServer,
  crashPostgres,
  stopRelay,
  emptyRedis,
  failPhotoStore,
};

/** Repetition makes it likely that a kill falls between a commit and its response. */
async function killServer({ servers }: Installation, workload: Workload): Promise<void> {
  for (let index = 0; index < KILL_COUNT; index++) {
    const server = servers[index % servers.length];
    await sleep(Math.random() * 1_000);
    await server.stopProcess('SIGKILL');
    await workload.waitForOperations();
    await server.startProcess();
  }
}

/** A host that loses power leaves its connections open, and with them the company's lock. */
async function freezeServer(installation: Installation, workload: Workload): Promise<void> {
  const { servers, serverPorts, loadBalancer, postgres } = installation;
  await waitForCondition('a server to be frozen in a write transaction', async () => {
    servers[0].sendSignal('SIGSTOP');
    await sleep(300);
    const backendIds = await postgres.queryValues(`
      SELECT pid FROM pg_stat_activity
      WHERE state = 'idle in transaction' AND backend_xid IS NOT NULL
        AND state_change < now() - interval '250 ms'`);
    if (backendIds.length === 0) {
      servers[0].sendSignal('SIGCONT');
    }
    return backendIds.length > 0;
  });
  loadBalancer.excludePort(serverPorts[0]);
  await workload.waitForFullService();
  servers[0].sendSignal('SIGCONT');
  loadBalancer.excludePort(null);
}

/** SIGQUIT skips the shutdown checkpoint, so the restart replays the write-ahead log. */
async function crashPostgres({ postgres }: Installation): Promise<void> {
  await postgres.process.stopProcess('SIGQUIT');
  await sleep(OUTAGE_MS);
  await postgres.process.startProcess();
}

async function stopRelay(installation: Installation, workload: Workload): Promise<void> {
  await installation.stopRelay();
  await waitForMailTask(installation);
  await workload.waitForFullService();
  await installation.startRelay();
}

/** The relay is stopped first, so that Redis holds tasks to lose. */
async function emptyRedis(installation: Installation, workload: Workload): Promise<void> {
  await installation.stopRelay();
  await waitForMailTask(installation);
  await installation.redis.stopProcess('SIGKILL');
  await sleep(OUTAGE_MS);
  await workload.waitForFullService();
  await installation.startRelay();
  await installation.redis.startProcess();
}

async function failPhotoStore({ photoDirectory }: Installation, workload: Workload): Promise<void> {
  renameSync(photoDirectory, `${photoDirectory}.unmounted`);
  await sleep(OUTAGE_MS);
  await workload.waitForOperations();
  renameSync(`${photoDirectory}.unmounted`, photoDirectory);
}

async function waitForMailTask({ postgres }: Installation): Promise<void> {
  await waitForCondition('a mail task in Redis', async () => {
    const sql = "SELECT id FROM mail_messages WHERE enqueued_at < now() - interval '2 s'";
    return (await postgres.queryValues(sql)).length > 0;
  });
}
