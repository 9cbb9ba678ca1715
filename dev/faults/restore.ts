import { rmSync } from 'node:fs';
import { startTimer } from '../../src/sync/saveOperation';
import { assertConvergence } from '../simulation/invariants';
import { reportCheck } from './checks';
import type { Installation } from './installation';
import { createOwnCall, finishCall, workOnCall } from './phoneWork';
import { checkNothingIsLost } from './recordChecks';
import type { SavedWork } from './savedWork';
import type { Workload } from './Workload';

export interface Backup {
  /** The work that was acknowledged before the backup began. */
  saved: SavedWork;
  /** One open call for each phone. */
  openCallIds: string[];
}

export async function backUpUnderLoad(
  installation: Installation,
  workload: Workload,
): Promise<Backup> {
  const { shop } = workload;
  const openCallIds = await Promise.all(
    shop.technicians.map(({ phone }) => createOwnCall(shop, phone)),
  );
  const saved = structuredClone(workload.saved);
  await workload.waitForQueues();
  await installation.runBackupScript('create');
  return { saved, openCallIds };
}

/** Destroys the database and the photos while the phones hold unsent work, and restores `backup`. */
export async function checkRestore(
  installation: Installation,
  workload: Workload,
  { saved, openCallIds }: Backup,
): Promise<void> {
  const { servers, postgres, photoDirectory } = installation;
  const { shop } = workload;
  // The restore loses these starts, and the phones still hold the stops.
  for (const [index, { phone }] of shop.technicians.entries()) {
    await startTimer(phone.session, openCallIds[index]);
  }
  await workload.waitForQueues();

  await Promise.all(servers.map(server => server.stopProcess('SIGTERM')));
  await postgres.recreateDatabase();
  rmSync(photoDirectory, { recursive: true });
  for (const { phone } of shop.technicians) {
    await finishCall(shop, phone, saved);
    await workOnCall(shop, phone, saved);
  }
  await installation.runBackupScript('restore');
  await Promise.all(servers.map(server => server.startProcess()));
  await workload.waitForQueues();

  await checkNothingIsLost(installation, shop, saved);
  const problems: string[] = [];
  for (const { phone, user } of shop.technicians) {
    await phone.syncRecords();
    await assertConvergence(phone, user).catch(() => problems.push(`${user.name}'s phone differs`));
  }
  reportCheck('each phone shows what the restored server holds', problems);
}
