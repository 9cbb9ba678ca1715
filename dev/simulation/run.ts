// Usage: npm run simulate [-- SEED...]
import { startTestServer } from '../testing/testServer';
import { runSimulation } from './simulation';

const DEFAULT_SEED_COUNT = 200;
const CONCURRENCY = 4;

async function runSeeds(seeds: number[]): Promise<void> {
  const stopTestServer = await startTestServer();
  const seedIterator = seeds.values();
  const failedSeeds = await Promise.all(
    Array.from({ length: CONCURRENCY }, () => runWorker(seedIterator)),
  );
  await stopTestServer();

  const failureCount = failedSeeds.flat().length;
  console.log(`${seeds.length - failureCount} of ${seeds.length} seeds passed`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

/** Takes seeds from the shared iterator, and resolves to those that failed. */
async function runWorker(seedIterator: Iterable<number>): Promise<number[]> {
  const failedSeeds: number[] = [];
  for (const seed of seedIterator) {
    try {
      await runSimulation(seed);
      console.log(`seed ${seed} passed`);
    } catch (error) {
      failedSeeds.push(seed);
      console.error(`seed ${seed} failed:`, error instanceof Error ? error.stack : error);
    }
  }
  return failedSeeds;
}

const seedArguments = process.argv.slice(2).map(Number);
runSeeds(
  seedArguments.length > 0
    ? seedArguments
    : Array.from({ length: DEFAULT_SEED_COUNT }, (_, index) => index + 1),
);
