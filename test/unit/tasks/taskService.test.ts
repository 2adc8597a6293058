import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createTaskService } from '../../../src/services/tasks/createTaskService';
import { toStorageError } from '../../../src/storage/storageErrors';

const PROGRESS = { label: 'Copying', fraction: 0.5 };

function createFixture({ isTestRunning = false } = {}) {
  const clock = new FakeClock();
  return { clock, tasks: createTaskService({ clock, isTestRunning: () => isTestRunning }) };
}

test('a task publishes its progress and finishes while the clock stands still', async () => {
  const { tasks } = createFixture();
  const states: unknown[] = [];
  tasks.store.subscribe(({ progress }) => states.push(progress));
  const result = await tasks.runTask('Starting', (context) => context.reportProgress(PROGRESS).then(() => 'result'));
  expect(result).toBe('result');
  expect(states).toEqual([{ label: 'Starting', fraction: null }, PROGRESS, null]);
});

test('a task yields once 30 ms have passed since its last yield', async () => {
  const { clock, tasks } = createFixture();
  const timerCounts: number[] = [];
  await tasks.runTask('Working', async ({ reportProgress }) => {
    for (const durationMs of [29, 1, 29, 1]) {
      await clock.advanceTime(durationMs);
      const report = reportProgress(PROGRESS);
      timerCounts.push(clock.getTimerCount());
      await clock.advanceTime(0);
      await report;
    }
  });
  expect(timerCounts).toEqual([0, 1, 0, 1]);
});

test('cancellation passes through error mapping and does not affect the next task', async () => {
  const { tasks } = createFixture();
  const result = await tasks.runTask('Working', async ({ reportProgress }) => {
    tasks.cancelTask();
    await reportProgress(PROGRESS).catch((error) => Promise.reject(toStorageError(error)));
    return 'result';
  });
  expect(result).toBeNull();
  expect(await tasks.runTask('Next', (context) => context.reportProgress(PROGRESS).then(() => 'next'))).toBe('next');
});

test('a failure after a cancel request still rejects and clears the progress', async () => {
  const { tasks } = createFixture();
  const task = tasks.runTask('Working', async () => {
    tasks.cancelTask();
    throw new Error('EIO');
  });
  await expect(task).rejects.toThrow('EIO');
  expect(tasks.store.getState().progress).toBeNull();
});

test('a second task is refused and leaves the first one running', async () => {
  const { tasks } = createFixture();
  void tasks.runTask('First', () => new Promise(() => {}));
  await expect(tasks.runTask('Second', async () => {})).rejects.toMatchObject({ code: 'busy' });
  expect(tasks.store.getState().progress?.label).toBe('First');
});

test('a task is refused during a running test', async () => {
  const operation = jest.fn();
  const task = createFixture({ isTestRunning: true }).tasks.runTask('Working', operation);
  await expect(task).rejects.toMatchObject({ code: 'busy', userMessage: expect.stringContaining('test is running') });
  expect(operation).not.toHaveBeenCalled();
});
