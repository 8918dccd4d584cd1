import { UserError } from './userError';

interface NameRules {
  maxLength: number;
  /** The names that are already in use. Case is ignored. */
  existingNames?: string[];
}

/** Returns `input` without surplus whitespace, or throws a `UserError` that names the broken rule. */
export function validateName(input: string, { maxLength, existingNames = [] }: NameRules): string {
  const name = input.normalize().trim().replace(/\s+/g, ' ');
  if (name === '') throw new UserError('Enter a name.');
  if ([...name].length > maxLength) throw new UserError(`Use ${maxLength} characters or fewer.`);

  const duplicateName = existingNames.find((other) => other.toLowerCase() === name.toLowerCase());
  if (duplicateName) throw new UserError(`“${duplicateName}” already exists.`);
  return name;
}
