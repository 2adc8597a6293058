import { AppError } from '../domain/AppError';

/** How SQLite, POSIX, iOS and browsers report a full disk. */
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i;

/** Converts the failure of a database or file operation. An AppError is returned unchanged. */
export function toStorageError(
  cause: unknown,
  fallbackUserMessage = 'The tablet could not read or write its storage. Nothing was changed. Try again.',
): AppError {
  if (cause instanceof AppError) return cause;
  const message = String(cause);
  return DISK_FULL_PATTERN.test(message)
    ? new AppError({
        code: 'diskFull',
        message,
        userMessage: 'The tablet has no free space left. Free some space, then try again.',
        cause,
      })
    : new AppError({
        code: 'storageFailed',
        message,
        userMessage: fallbackUserMessage,
        cause,
      });
}
