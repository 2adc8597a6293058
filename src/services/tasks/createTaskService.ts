import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import type { Clock } from '../../ports/Clock';
import type { TaskContext, TaskProgress, TaskService } from './TaskService';

/** The longest that a task keeps the JavaScript thread between progress reports: about two frames. */
const YIELD_INTERVAL_MS = 30;

type TaskDependencies = { clock: Clock; isTestRunning: () => boolean };

export function createTaskService({ clock, isTestRunning }: TaskDependencies): TaskService {
  const store = createStore<{ progress: TaskProgress | null }>(() => ({ progress: null }));
  let isCancelRequested = false;

  function assertIdle(label: string): void {
    if (isTestRunning()) {
      throw new AppError({
        code: 'busy',
        message: `task label="${label}" refused: a test is running`,
        userMessage: 'A test is running. Try again when it has finished.',
      });
    }
    const { progress } = store.getState();
    if (progress) {
      throw new AppError({
        code: 'busy',
        message: `task label="${label}" refused: task label="${progress.label}" is running`,
        userMessage: 'Another export or backup is still running. Wait for it or cancel it, then try again.',
      });
    }
  }

  async function runTask<Result>(
    label: string,
    operation: (context: TaskContext) => Promise<Result>,
  ): Promise<Result | null> {
    assertIdle(label);
    // An AppError passes unchanged through the error mapping of `operation`.
    const cancellation = new AppError({
      code: 'cancelled',
      message: `task label="${label}" was cancelled`,
      userMessage: 'Cancelled.',
    });
    let lastYieldTimeMs = clock.getMonotonicTimeMs();

    async function reportProgress(progress: TaskProgress): Promise<void> {
      store.setState({ progress });
      if (clock.getMonotonicTimeMs() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
        await new Promise<void>((resolve) => clock.setTimeout(resolve, 0));
        lastYieldTimeMs = clock.getMonotonicTimeMs();
      }
      if (isCancelRequested) throw cancellation;
    }

    isCancelRequested = false;
    store.setState({ progress: { label, fraction: null } });
    try {
      return await operation({ reportProgress });
    } catch (error) {
      if (error === cancellation) return null;
      throw error;
    } finally {
      store.setState({ progress: null });
    }
  }

  return {
    store,
    runTask,
    cancelTask() {
      isCancelRequested = true;
    },
  };
}
