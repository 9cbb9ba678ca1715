import { setTimeout as sleep } from 'node:timers/promises';

/** asynq takes up to two minutes to recover a task from a killed process. */
const TIMEOUT_MS = 150_000;
const POLL_INTERVAL_MS = 100;

/** Resolves to the first truthy result of `condition`. */
export async function waitForCondition<Result>(
  description: string,
  condition: () => Result | Promise<Result>,
): Promise<NonNullable<Result>> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timeout after ${TIMEOUT_MS} ms waiting for ${description}`);
}
