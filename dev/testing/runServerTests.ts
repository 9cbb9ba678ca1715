// Runs `go test` with the development addresses. Arguments replace the default package pattern.
import { spawnSync } from 'node:child_process';
import { runQuery } from '../server/databases';
import { DATABASE_URL, REDIS_URL, requireGo, requireRedis } from '../server/prerequisites';

// Each test has its own connection pool; these limits fit PostgreSQL's default of 100 connections.
const PARALLELISM_FLAGS = ['-p=3', '-parallel=4'];

async function runServerTests(args: string[]): Promise<void> {
  requireGo();
  await requireRedis();
  await runQuery('postgres', 'SELECT 1');
  const extraFlags = process.env.GO_TEST_FLAGS?.split(' ') ?? [];
  const { status } = spawnSync(
    'go',
    [
      '-C',
      'server',
      'test',
      ...PARALLELISM_FLAGS,
      ...extraFlags,
      ...(args.length > 0 ? args : ['./...']),
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, DATABASE_URL, REDIS_URL },
    },
  );
  process.exitCode = status ?? 1;
}

runServerTests(process.argv.slice(2));
