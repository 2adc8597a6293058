import type { StoreApi } from 'zustand/vanilla';

/** `label` is shown to the user. `fraction` runs from 0 to 1, or is null if the amount of work is unknown. */
export type TaskProgress = { label: string; fraction: number | null };

export type TaskContext = {
  /** Publishes progress, yields to the event loop when a frame is due, and throws if the task was cancelled. */
  reportProgress(progress: TaskProgress): Promise<void>;
};

/** Runs one long operation at a time, with progress and cancellation. */
export interface TaskService {
  readonly store: StoreApi<{ progress: TaskProgress | null }>;
  /** Resolves to null if cancelled. Rejects with code `busy` during another task or a running test. */
  runTask<Result>(label: string, operation: (context: TaskContext) => Promise<Result>): Promise<Result | null>;
  cancelTask(): void;
}
