/** An expected failure whose `message` is written for the user and is shown as it is. */
export class UserError extends Error {}

/** Returns the text to show for `error`. A technical message never reaches the screen. */
export function getUserMessage(error: unknown): string {
  return error instanceof UserError ? error.message : 'Something went wrong. Please try again.';
}
