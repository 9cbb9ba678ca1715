import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { delimiter, dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import which from 'which';
import { SERVER_BINARY } from '../server/binary';
import { getMailEnvironment, startMailSink } from '../server/mailSink';
import { exitWithMessage, isPortOpen } from '../server/prerequisites';
import { isServerReady } from '../server/serverProcess';
import { LoadBalancer } from './LoadBalancer';
import { ManagedProcess } from './ManagedProcess';
import { startPostgres, type Postgres } from './postgres';

/** Two server processes behind a load balancer, with their own PostgreSQL, Redis and mail relay. */
export interface Installation {
  url: string;
  postgres: Postgres;
  redis: ManagedProcess;
  servers: ManagedProcess[];
  serverPorts: number[];
  loadBalancer: LoadBalancer;
  photoDirectory: string;
  mailDirectory: string;
  startRelay(): Promise<void>;
  stopRelay(): Promise<void>;
  runBackupScript(action: 'create' | 'restore'): Promise<void>;
}

export async function startInstallation(runDirectory: string): Promise<Installation> {
  const [redisPort, mailPort, ...serverPorts] = await Promise.all(
    Array.from({ length: 4 }, () => getPort({ host: '127.0.0.1' })),
  );
  const redis = await startRedis(runDirectory, redisPort);
  const postgres = await startPostgres(runDirectory);
  await postgres.recreateDatabase();
  const mailDirectory = join(runDirectory, 'mail');
  let stopMailSink = await startMailSink(mailPort, mailDirectory);
  const loadBalancer = new LoadBalancer(serverPorts);
  const url = await loadBalancer.startListening();

  const environment = {
    PATH: [dirname(SERVER_BINARY), postgres.binaryDirectory, process.env.PATH].join(delimiter),
    DATABASE_URL: `${postgres.databaseUrl}?pool_max_conns=4`,
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    JWT_SECRET: randomBytes(32).toString('hex'),
    BCRYPT_COST: '4',
    PUBLIC_URL: url,
    PHOTO_DIRECTORY: join(runDirectory, 'photos'),
    ...getMailEnvironment(mailPort),
  };
  const servers = serverPorts.map(
    (port, index) =>
      new ManagedProcess({
        command: SERVER_BINARY,
        args: ['serve'],
        env: { ...environment, LISTEN_ADDRESS: `127.0.0.1:${port}` },
        logPath: join(runDirectory, `server${index}.log`),
        isReady: () => isServerReady(`127.0.0.1:${port}`),
      }),
  );
  await Promise.all(servers.map(server => server.startProcess()));

  return {
    url,
    postgres,
    redis,
    servers,
    serverPorts,
    loadBalancer,
    photoDirectory: environment.PHOTO_DIRECTORY,
    mailDirectory,
    async startRelay() {
      stopMailSink = await startMailSink(mailPort, mailDirectory);
    },
    stopRelay: () => stopMailSink(),
    async runBackupScript(action) {
      const args = [action, join(runDirectory, 'backup')];
      await promisify(execFile)(resolve('deploy/wrenchline-backup'), args, { env: environment });
    },
  };
}

/** Without persistence, each start is empty. */
async function startRedis(runDirectory: string, port: number): Promise<ManagedProcess> {
  const redis = new ManagedProcess({
    command:
      which.sync('redis-server', { nothrow: true }) ??
      exitWithMessage('redis-server was not found. Install Redis and add it to PATH.'),
    args: ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    cwd: runDirectory,
    logPath: join(runDirectory, 'redis.log'),
    isReady: () => isPortOpen('127.0.0.1', port),
  });
  await redis.startProcess();
  return redis;
}
