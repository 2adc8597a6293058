import type { Clock } from '../../ports/Clock';
import { BleError, convertRejection } from './BleError';

/** The library has no timeouts, and several of its calls can stay pending forever. */
const OPERATION_TIMEOUT_MS = 10_000;

/**
 * Runs `operation` and rejects only with a BleError. With `lifetime`, an abort rejects the call and a timeout aborts
 * `lifetime`, because an unanswered call blocks the peripheral's command queue on Android. A late result is discarded.
 */
export function runWithTimeout<T>(
  clock: Clock,
  operationName: string,
  operation: () => Promise<T>,
  lifetime?: AbortController,
): Promise<T> {
  const createClosedError = () => new BleError('connectionClosed', `${operationName} failed: the connection is closed`);
  if (lifetime?.signal.aborted) return Promise.reject(createClosedError());

  return new Promise<T>((resolve, reject) => {
    const cancelTimer = clock.setTimeout(() => {
      rejectCall(new BleError('timeout', `${operationName} exceeded OPERATION_TIMEOUT_MS=${OPERATION_TIMEOUT_MS}`));
      lifetime?.abort();
    }, OPERATION_TIMEOUT_MS);
    const handleAbort = () => rejectCall(createClosedError());

    function releaseResources(): void {
      cancelTimer();
      lifetime?.signal.removeEventListener('abort', handleAbort);
    }

    function rejectCall(reason: unknown): void {
      releaseResources();
      reject(convertRejection(operationName, reason));
    }

    lifetime?.signal.addEventListener('abort', handleAbort);
    // The executor turns a synchronous exception of the native module into a rejection.
    new Promise<T>((resolveOperation) => resolveOperation(operation())).then((value) => {
      releaseResources();
      resolve(value);
    }, rejectCall);
  });
}
