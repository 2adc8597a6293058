type Emitter<T> = {
  emitEvent(event: T): void;
  /** Returns the function that removes `listener`. */
  addListener(listener: (event: T) => void): () => void;
  waitForEvent(): Promise<T>;
};

export function createEmitter<T = void>(): Emitter<T> {
  const listeners = new Set<(event: T) => void>();

  function addListener(listener: (event: T) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    addListener,
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    waitForEvent: () =>
      new Promise((resolve) => {
        const removeListener = addListener((event) => {
          removeListener();
          resolve(event);
        });
      }),
  };
}
