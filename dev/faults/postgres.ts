import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import getPort from 'get-port';
import { Client, type QueryResultRow } from 'pg';
import which from 'which';
import { exitWithMessage } from '../server/prerequisites';
import { ManagedProcess } from './ManagedProcess';

const DEBIAN_ROOT = '/usr/lib/postgresql';

export interface Postgres {
  process: ManagedProcess;
  binaryDirectory: string;
  /** Connects as the database's owner, who is not a superuser. */
  databaseUrl: string;
  recreateDatabase(): Promise<void>;
  /** Resolves to the first column of each row. */
  queryValues<Value>(sql: string): Promise<Value[]>;
}

/** Creates a cluster in `runDirectory` and starts it on a free loopback port. */
export async function startPostgres(runDirectory: string): Promise<Postgres> {
  const binaryDirectory = findBinaryDirectory();
  const directory = join(runDirectory, 'postgres');
  const passwordPath = join(directory, 'password');
  const password = randomUUID();
  const { uid, gid } = getUnprivilegedUser();
  mkdirSync(directory, { mode: 0o700 });
  writeFileSync(passwordPath, password);
  [directory, passwordPath].forEach(path => chownSync(path, uid, gid));
  const spawnOptions = { uid, gid, cwd: directory, env: { LC_ALL: 'C' } };
  execFileSync(
    join(binaryDirectory, 'initdb'),
    ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256', '--encoding=UTF8', 'data'],
    spawnOptions,
  );

  const port = await getPort({ host: '127.0.0.1' });
  const superuserUrl = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  const databaseUrl = `postgres://wrenchline:${password}@127.0.0.1:${port}/wrenchline`;
  const server = new ManagedProcess({
    ...spawnOptions,
    command: join(binaryDirectory, 'postgres'),
    args: ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '--unix_socket_directories='],
    logPath: join(runDirectory, 'postgres.log'),
    isReady: () => queryRows(superuserUrl, 'SELECT 1').then(Boolean, () => false),
  });
  await server.startProcess();
  await queryRows(superuserUrl, `CREATE ROLE wrenchline LOGIN PASSWORD '${password}'`);

  return {
    process: server,
    binaryDirectory,
    databaseUrl,
    async recreateDatabase() {
      await queryRows(superuserUrl, 'DROP DATABASE IF EXISTS wrenchline');
      await queryRows(superuserUrl, 'CREATE DATABASE wrenchline OWNER wrenchline');
    },
    queryValues: async sql => (await queryRows(databaseUrl, sql)).map(row => Object.values(row)[0]),
  };
}

async function queryRows(connectionString: string, sql: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Debian keeps initdb out of PATH. */
function findBinaryDirectory(): string {
  const debianVersions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort().reverse() : [];
  const debianDirectories = debianVersions.map(version => join(DEBIAN_ROOT, version, 'bin'));
  const path = [process.env.PATH, ...debianDirectories].join(delimiter);
  return dirname(
    which.sync('initdb', { path, nothrow: true }) ??
      exitWithMessage("initdb was not found. Add PostgreSQL's bin directory to PATH."),
  );
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedUser(): { uid: number; gid: number } {
  const userArgs = process.getuid?.() === 0 ? ['nobody'] : [];
  const readId = (flag: string): number => Number(execFileSync('id', [flag, ...userArgs]));
  return { uid: readId('-u'), gid: readId('-g') };
}
