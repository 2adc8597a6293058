import { AppError } from '../../domain/AppError';

const USER_MESSAGES = {
  backupTruncated: 'This file is incomplete: its end is missing. Copy the backup again and retry.',
  backupDamaged: 'This backup is damaged. Use another copy of it.',
  backupForeign: 'This file is not a backup from this app. Pick the ZIP file that "Back up" wrote.',
  backupEncrypted: 'This file is protected by a password. Unzip it on a computer and zip it again without one.',
  backupNewer: 'This backup was made by a newer version of the app. Update the app, then restore it.',
  backupAmbiguous: 'This file holds more than one backup. Unzip it on a computer and zip each backup on its own.',
  backupUnsafe: 'This file holds a file name that points outside the backup. Use the original backup file.',
  recordsChanged: 'A record was changed in the meantime, so nothing was restored or deleted. Try again.',
  backupUnsupported:
    'This ZIP file is split or compressed in a way that the app cannot read. Unzip it on a computer and zip it again with the standard settings.',
};

export function createBackupError(code: keyof typeof USER_MESSAGES, message: string, cause?: unknown): AppError {
  return new AppError({ code, message, userMessage: USER_MESSAGES[code], cause });
}

/** `problem` completes the sentence that the user reads about the entry `name`. */
export function createDamagedEntryError(
  name: string,
  problem: 'is missing or was changed' | 'cannot be read' | 'holds invalid data',
  cause?: unknown,
): AppError {
  return new AppError({
    code: 'backupDamaged',
    message: `Entry ${name} ${problem}`,
    userMessage: `This backup is damaged: "${name}" ${problem}. Use another copy of it.`,
    cause,
  });
}

/** `parameters` names the offending values; `reason` states the limit in the user's words. */
export function createTooLargeError(parameters: string, reason: string): AppError {
  return new AppError({
    code: 'backupTooLarge',
    message: `${parameters} exceeds an archive limit`,
    userMessage: `This file is too large for a backup: ${reason}. Pick the ZIP file that "Back up" wrote.`,
  });
}
