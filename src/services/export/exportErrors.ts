import { AppError } from '../../domain/AppError';
import { toStorageError } from '../../storage/storageErrors';

/** Converts a failure to open or write the user's destination. An AppError is returned unchanged. */
export function toDestinationError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const isFull = toStorageError(cause).code === 'diskFull';
  return new AppError({
    code: isFull ? 'destinationFull' : 'destinationFailed',
    message: `destination failed: ${String(cause)}`,
    userMessage: isFull
      ? 'There is not enough free space where you chose to save. Free some space there or choose another place.'
      : 'The file could not be saved there. Check that the drive is still connected, or choose another place.',
    cause,
  });
}

export function toRenderError(cause: unknown): AppError {
  const storageError = toStorageError(cause);
  if (storageError.code !== 'storageFailed') return storageError;
  return new AppError({
    code: 'reportFailed',
    message: `renderReport failed: ${String(cause)}`,
    userMessage: 'The report could not be created. Close other apps, then try again.',
    cause,
  });
}
