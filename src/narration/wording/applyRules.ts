export interface RuleMatch {
  text: string;
  /** The capture groups. One that did not participate is empty. */
  groups: string[];
  /** The whole text, and the offset of the match in it. */
  input: string;
  startOffset: number;
  /** The text on each side of the match, up to `CONTEXT_LENGTH` characters. */
  before: string;
  after: string;
}

/** Returns null to keep the matched text. */
type Replacer = (match: RuleMatch) => string | null;

/** A global pattern without named groups, and what replaces its matches. */
export type Rule = [RegExp, string | Replacer];

export interface RuleSet {
  /** Matches every text that one of `rules` matches. It spares most sentences the slower patterns. */
  trigger: Pick<RegExp, 'test'>;
  rules: (Rule | RuleSet)[];
}

const CONTEXT_LENGTH = 60;

export function applyRules(text: string, rules: (Rule | RuleSet)[]): string {
  let result = text;
  for (const rule of rules) {
    if (Array.isArray(rule)) result = applyRule(result, rule);
    else if (rule.trigger.test(result)) result = applyRules(result, rule.rules);
  }
  return result;
}

function applyRule(input: string, [pattern, replacement]: Rule): string {
  if (typeof replacement === 'string') return input.replace(pattern, replacement);
  return input.replace(pattern, (text, ...details) => {
    const startOffset: number = details.at(-2);
    const endOffset = startOffset + text.length;
    const match = {
      text,
      groups: details.slice(0, -2).map((group) => group ?? ''),
      input,
      startOffset,
      before: input.slice(Math.max(0, startOffset - CONTEXT_LENGTH), startOffset),
      after: input.slice(endOffset, endOffset + CONTEXT_LENGTH),
    };
    return replacement(match) ?? text;
  });
}
