import { maxBy } from 'es-toolkit/array';

/** Flags, named groups, long escapes, and classes with a `]` that does not end them. */
const UNSUPPORTED_SYNTAX_PATTERN = /\(\?[^:]|\\[pPxQ\d]|\[\^?\]|\[:/;
const ESCAPE_OR_CLASS_PATTERN = /\\[^]|\[(?:\\[^]|[^\\\]])*\]/gu;
/** A character, or a group that contains no other, with a quantifier that may allow zero of it. */
const OPTIONAL_PART_PATTERN = /(?:\([^()]*\)|[^()|])(?:[?*]|\{[\d,]+\})\??/gu;
const OPERATOR_PATTERN = /[.()+^$]/;

/**
 * Returns texts of which every match of the valid RE2 `pattern` contains at least one. They include
 * the empty text if none is known.
 */
export function listRequiredLiterals(pattern: string): string[] {
  const requiredParts = pattern
    .replace(ESCAPE_OR_CLASS_PATTERN, '.')
    .replaceAll('(?:', '(')
    .replace(OPTIONAL_PART_PATTERN, '.');
  const hasOptionalPart = /[?*{]/.test(requiredParts);
  if (hasOptionalPart || UNSUPPORTED_SYNTAX_PATTERN.test(pattern)) return [''];

  // However the groups nest, a match passes through the whole of at least one of these segments.
  return requiredParts
    .split('|')
    .map((segment) => maxBy(segment.split(OPERATOR_PATTERN), ({ length }) => length) ?? '');
}
