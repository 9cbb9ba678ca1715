import { isAxiosError } from 'axios';
import { createTaskQueue } from '../redux/taskQueue';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

/**
 * Returns a function that requests a run of `task` and resolves when that run ends. Runs never
 * overlap, and requests made during one share the next. A failed run is repeated without limit.
 */
export function createRetryLoop(
  task: () => Promise<void>,
  signal: AbortSignal,
): () => Promise<void> {
  const enqueueRun = createTaskQueue();
  let nextRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function requestRun(): Promise<void> {
    nextRun ??= enqueueRun(runTask);
    return nextRun;
  }

  async function runTask(): Promise<void> {
    nextRun = null;
    clearTimeout(retryTimer);
    if (signal.aborted) {
      return;
    }
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (!isAxiosError(error)) {
        console.warn('background task failed', error);
      }
      retryTimer = setTimeout(requestRun, getBackoffMs(failureCount++));
    }
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return requestRun;
}

function getBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}
