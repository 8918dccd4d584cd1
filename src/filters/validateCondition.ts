import { UserError } from '../utils/userError';
import { compileCondition, type FilterCondition } from './compileCondition';

/** Returns the message to show beside the rule's value, or null if `condition` is valid. */
export function validateCondition(condition: FilterCondition): string | null {
  try {
    compileCondition(condition);
    return null;
  } catch (error) {
    if (error instanceof UserError) return error.message;
    throw error;
  }
}
