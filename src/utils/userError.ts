import { isCorruptionError, isStorageFullError } from './storageErrors';

export const STORAGE_FULL_MESSAGE = 'This device is out of space. Free some and try again.';

/** An expected failure whose `message` is written for the user and is shown as it is. */
export class UserError extends Error {}

/** Returns the text to show for `error`. A technical message never reaches the screen. */
export function getUserMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (isStorageFullError(error)) return STORAGE_FULL_MESSAGE;
  if (isCorruptionError(error)) return 'Your library is damaged. Restore a backup in Settings.';
  return 'Something went wrong. Please try again.';
}

export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof UserError)) console.error(error);
}
