import type { Dependencies } from '../../src/ports/Dependencies';

/** Runs before each database or file operation. It may throw to fail the operation, or delay it. */
export type OperationHook = (operationName: string) => void | Promise<void>;

/** These methods return objects whose own methods are file operations. */
const HANDLE_FACTORY_NAMES = ['openReader', 'openWriter', 'pickDestination'];

export const waitForever = () => new Promise<never>(() => {});

/**
 * The ports as one run of the app sees them. After `killProcess`, its timers and listeners are gone and its
 * database and file operations never settle, so none of its cleanup code runs.
 */
export function createAppProcess(ports: Dependencies, beforeOperation: OperationHook) {
  const { bluetoothRadio, clock, gaugeSource } = ports;
  const disposers = new Set<() => void>();
  // A real monotonic clock has an arbitrary, fractional origin in each process.
  const monotonicOriginMs = clock.getMonotonicTimeMs() - 1234.5;
  let isAlive = true;

  function trackDisposer(dispose: () => void) {
    const disposeAndForget = () => {
      disposers.delete(disposeAndForget);
      dispose();
    };
    if (isAlive) disposers.add(disposeAndForget);
    else dispose();
    return disposeAndForget;
  }

  function interceptOperations<Port extends object>(port: Port): Port {
    return new Proxy(port, {
      get(target, key) {
        const member = Reflect.get(target, key);
        if (typeof member !== 'function') return member;
        return async (...parameters: unknown[]) => {
          if (isAlive) await beforeOperation(key === 'executeSql' ? String(parameters[0]) : String(key));
          if (!isAlive) return waitForever();
          const result = await member.apply(target, parameters);
          return result && HANDLE_FACTORY_NAMES.includes(String(key)) ? interceptOperations(result) : result;
        };
      },
    });
  }

  const dependencies: Dependencies = {
    ...ports,
    openDatabase: async () => interceptOperations(await ports.openDatabase()),
    fileStore: interceptOperations(ports.fileStore),
    fileTransfer: interceptOperations(ports.fileTransfer),
    photoSource: interceptOperations(ports.photoSource),
    reportRenderer: interceptOperations(ports.reportRenderer),
    clock: {
      getWallTimeMs: () => clock.getWallTimeMs(),
      getUtcOffsetMinutes: () => clock.getUtcOffsetMinutes(),
      getMonotonicTimeMs: () => clock.getMonotonicTimeMs() - monotonicOriginMs,
      setInterval: (callback, intervalMs) => trackDisposer(clock.setInterval(callback, intervalMs)),
      setTimeout(callback, delayMs) {
        const cancelTimer = trackDisposer(
          clock.setTimeout(() => {
            cancelTimer();
            callback();
          }, delayMs),
        );
        return cancelTimer;
      },
    },
    bluetoothRadio: {
      requestAccess: () => bluetoothRadio.requestAccess(),
      subscribeToState: (listener) => trackDisposer(bluetoothRadio.subscribeToState(listener)),
    },
    gaugeSource: {
      scanGauges: (onFound, signal) => gaugeSource.scanGauges(onFound, signal),
      connectGauge: (gauge) => gaugeSource.connectGauge(gauge),
      disconnectGauge: (gaugeId) => gaugeSource.disconnectGauge(gaugeId),
      subscribeToEvents: (listener) => trackDisposer(gaugeSource.subscribeToEvents(listener)),
    },
  };

  return {
    dependencies,
    isAlive: () => isAlive,
    killProcess() {
      isAlive = false;
      disposers.forEach((dispose) => dispose());
    },
  };
}
