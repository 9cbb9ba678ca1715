// Usage: npm run faults [-- FAULT...]
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../server/binary';
import { exitWithMessage, requireGo } from '../server/prerequisites';
import { checkDeliveries } from './deliveryChecks';
import { FAULTS } from './faults';
import { startInstallation, type Installation } from './installation';
import { checkNothingIsDuplicated, checkNothingIsLost } from './recordChecks';
import { backUpUnderLoad, checkRestore } from './restore';
import { createShop } from './shop';
import { Workload } from './Workload';

const RUN_TIMEOUT_MS = 10 * 60_000;

async function runCommand(faultNames: string[]): Promise<void> {
  if (!faultNames.every(name => Object.hasOwn(FAULTS, name))) {
    exitWithMessage(`Each argument must be one of: ${Object.keys(FAULTS).join(', ')}.`);
  }
  requireGo();
  buildServer();
  const runDirectory = mkdtempSync(join(tmpdir(), 'wrenchline-faults-'));
  // Under root, PostgreSQL runs as another user.
  chmodSync(runDirectory, 0o711);
  console.log(`Logs and data are in ${runDirectory}, which is kept if the run fails.`);
  setTimeout(() => exitWithMessage(`Timeout after ${RUN_TIMEOUT_MS} ms.`), RUN_TIMEOUT_MS);
  // A signal's default action would skip the exit handlers that stop the child processes.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => exitWithMessage(`Stopped by ${signal}.`));
  }

  const installation = await startInstallation(runDirectory);
  await runFaults(installation, faultNames);

  const { servers, redis, postgres } = installation;
  for (const child of [...servers, redis, postgres.process]) {
    await child.stopProcess('SIGINT');
  }
  if (!process.exitCode) {
    rmSync(runDirectory, { recursive: true });
  }
  console.log(process.exitCode ? 'Failed.' : 'Passed.');
  process.exit();
}

async function runFaults(installation: Installation, faultNames: string[]): Promise<void> {
  process.env.TEST_SERVER_URL = installation.url;
  process.env.TEST_DATABASE_URL = installation.postgres.databaseUrl;
  const shop = await createShop();
  const workload = new Workload(shop);
  await workload.waitForFullService();

  for (const name of faultNames) {
    console.log(name);
    const startTime = Date.now();
    await FAULTS[name](installation, workload);
    await workload.waitForFullService();
    console.log(
      `  ok    full service ${Math.round((Date.now() - startTime) / 1000)} s after it began`,
    );
  }
  const backup = await backUpUnderLoad(installation, workload);
  await workload.waitForFullService();
  await workload.stopWorking();

  console.log('After the faults');
  await checkNothingIsLost(installation, shop, workload.saved);
  await checkNothingIsDuplicated(installation, shop, workload.saved);
  await checkDeliveries(installation, shop, workload.saved);
  console.log('After a restore');
  await checkRestore(installation, workload, backup);
}

const args = process.argv.slice(2);
runCommand(args.length > 0 ? args : Object.keys(FAULTS));
