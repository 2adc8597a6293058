import { AppError } from '../../src/domain/AppError';

const LOCK_NAME = 'pressure-test-recorder';
/** After a reload, the previous document may hold the lock for a moment longer. */
const LOCK_TIMEOUT_MS = 2_000;

/** Takes exclusive use of this origin's data until the tab closes. Rejects with code `openInAnotherTab`. */
export function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdLock = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock).catch((cause) =>
      reject(
        new AppError({
          code: 'openInAnotherTab',
          message: `Web Lock name=${LOCK_NAME} was not granted within timeoutMs=${LOCK_TIMEOUT_MS}`,
          userMessage: 'The app is already open in another tab. Use that tab, or close it and reload this one.',
          cause,
        }),
      ),
    );
  });
}
