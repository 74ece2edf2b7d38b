import { ApiError } from './ApiError';

export interface TaskLimits {
  maxPendingCount: number;
  timeoutMs: number;
}

/**
 * Returns a function that runs a task, and rejects with a 503 when `maxPendingCount` tasks are
 * pending or the task exceeds `timeoutMs`. A task counts until it settles, even after a timeout or a
 * client's disconnect, because it still occupies the connection pool or the thread pool.
 */
export function createTaskLimiter({ maxPendingCount, timeoutMs }: TaskLimits) {
  let pendingCount = 0;

  return async function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (pendingCount >= maxPendingCount) {
      throw new ApiError('unavailable', `The server is busy with ${maxPendingCount} requests.`);
    }
    const result = task();
    pendingCount++;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new ApiError('unavailable', `The request timed out after ${timeoutMs} ms.`)),
        timeoutMs,
      );
      result
        .finally(() => {
          pendingCount--;
          clearTimeout(timer);
        })
        .then(resolve, reject);
    });
  };
}
