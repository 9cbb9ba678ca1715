import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { buildServer } from '../server/binary';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../server/databases';
import { getMailEnvironment, startMailSink } from '../server/mailSink';
import { REDIS_URL, requireGo, requireRedis } from '../server/prerequisites';
import { startServerProcess } from '../server/serverProcess';

/**
 * Starts the real server with its own database, queue and ports, and resolves to a stop function.
 * Test workers inherit TEST_SERVER_URL, TEST_DATABASE_URL and TEST_MAIL_DIRECTORY.
 */
export async function startTestServer(
  environment: Record<string, string> = {},
): Promise<() => Promise<void>> {
  const runName = `wrenchline_test_${randomBytes(8).toString('hex')}`;
  requireGo();
  await requireRedis();
  buildServer();
  await ensureDatabase(runName);

  const runDirectory = mkdtempSync(join(tmpdir(), runName));
  const mailDirectory = join(runDirectory, 'mail');
  const mailPort = await getPort();
  const stopMailSink = await startMailSink(mailPort, mailDirectory);
  const listenAddress = `127.0.0.1:${await getPort()}`;
  const stopServerProcess = await startServerProcess({
    DATABASE_URL: getDatabaseUrl(runName),
    REDIS_URL,
    QUEUE_NAME: runName,
    JWT_SECRET: randomBytes(32).toString('hex'),
    BCRYPT_COST: '4',
    LISTEN_ADDRESS: listenAddress,
    PUBLIC_URL: `http://${listenAddress}`,
    PHOTO_DIRECTORY: join(runDirectory, 'photos'),
    ...getMailEnvironment(mailPort),
    ...environment,
  });

  process.env.TEST_SERVER_URL = `http://${listenAddress}`;
  process.env.TEST_DATABASE_URL = environment.DATABASE_URL ?? getDatabaseUrl(runName);
  process.env.TEST_MAIL_DIRECTORY = mailDirectory;

  return async () => {
    await stopServerProcess();
    await stopMailSink();
    await dropDatabase(runName);
    rmSync(runDirectory, { recursive: true });
  };
}
