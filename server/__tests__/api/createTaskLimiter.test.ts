import { createTaskLimiter } from '../../src/api/createTaskLimiter';
import { createDeferred } from '../support/asyncHelpers';

const LIMITS = { maxPendingCount: 1, timeoutMs: 1000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not start a task beyond maxPendingCount', async () => {
  const runTask = createTaskLimiter(LIMITS);
  const task = jest.fn();
  runTask(() => createDeferred().promise);

  await expect(runTask(task)).rejects.toMatchObject({ status: 503 });
  expect(task).not.toHaveBeenCalled();
});

test('accepts a task after the previous one resolved', async () => {
  const runTask = createTaskLimiter(LIMITS);
  await runTask(async () => 'first');

  await expect(runTask(async () => 'second')).resolves.toBe('second');
});

test('accepts a task after the previous one rejected', async () => {
  const runTask = createTaskLimiter(LIMITS);
  await expect(runTask(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  await expect(runTask(async () => 'second')).resolves.toBe('second');
});

test('rejects with 503 after timeoutMs', async () => {
  const result = createTaskLimiter(LIMITS)(() => createDeferred().promise);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toMatchObject({
    status: 503,
    message: expect.stringMatching(/1000/),
  });
});

test('counts a timed-out task for as long as it runs', async () => {
  const runTask = createTaskLimiter(LIMITS);
  const result = runTask(() => createDeferred().promise);
  jest.advanceTimersByTime(1000);
  await expect(result).rejects.toThrow('timed out');

  await expect(runTask(async () => 'second')).rejects.toThrow('busy');
});
