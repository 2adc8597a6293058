type BleErrorCode = 'radioUnavailable' | 'timeout' | 'connectionClosed' | 'unsupportedDevice' | 'rejected';

export class BleError extends Error {
  readonly code: BleErrorCode;

  constructor(code: BleErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'BleError';
    this.code = code;
  }
}

/** The library rejects with strings, `{ code, domain, message }` objects and unconverted native errors. */
export function convertRejection(operationName: string, reason: unknown): BleError {
  if (reason instanceof BleError) return reason;
  const description = typeof reason === 'object' && reason !== null && 'message' in reason ? reason.message : reason;
  const text = typeof description === 'string' ? description : 'no description';
  return new BleError('rejected', `${operationName} was rejected: ${text}`, reason);
}

/** A `catch` handler for an optional step: a refusal becomes null, a timeout or a closed connection is rethrown. */
export function ignoreRefusal(error: unknown): null {
  if (error instanceof BleError && (error.code === 'rejected' || error.code === 'unsupportedDevice')) return null;
  throw error;
}
