type EnqueueOperation = <Result>(operation: () => Result | Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order, whether or not earlier ones failed. */
export function createOperationQueue(): EnqueueOperation {
  let queueTail = Promise.resolve();
  const ignoreResult = (): void => {};
  return (operation) => {
    const result = queueTail.then(operation);
    queueTail = result.then(ignoreResult, ignoreResult);
    return result;
  };
}
