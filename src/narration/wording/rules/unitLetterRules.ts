import { once } from 'es-toolkit/function';
import type { RuleMatch, RuleSet } from '../applyRules';
import { inflectNoun, isAttributive } from './grammar';

const PLURAL_NOUN_PATTERN = /^ (?:[A-Za-z]{3,} )?[A-Za-z]{3,}s\b/;
/** After these, "m" can also be minutes. */
const MINUTES_PREFIX_PATTERN = /\b(?:after|cook|every|for|in|prep|takes|time|took|total):? $/i;

/**
 * "40m" is a length or a count, "60C" a temperature or a name, and "50p" a price or a frame rate. The
 * other quantities of `story` decide.
 */
export function buildUnitLetterRules(story: string): RuleSet {
  const hasLengths = once(() => /\d (?:centi|kilo|milli)?met(?:er|re)/.test(story));
  const hasMillions = once(() => /\d [mb]illion/.test(story));
  const hasTemperatures = once(() => /temperature|\d degrees|\bheat/i.test(story));
  const hasPounds = once(() => /£|illion pound/.test(story));
  const hasVideoModes = once(() => /1080p|[468]K/.test(story));

  function readLetterM(match: RuleMatch): string | null {
    const [number] = match.groups;
    if (hasLengths() === hasMillions() || MINUTES_PREFIX_PATTERN.test(match.before)) return null;
    const canBeCount = PLURAL_NOUN_PATTERN.test(match.after) && !/\bthe $/.test(match.before);
    if (hasMillions()) return canBeCount ? `${number} million` : null;
    if (canBeCount) return null;
    return `${number} ${inflectNoun('meter(s)', number === '1' || isAttributive(match))}`;
  }

  function readTemperature({ groups: [number, letter], before }: RuleMatch): string | null {
    const isName = /(?:\S [A-Z]\w*|apartment|flat|gate|room|row|seat) $/.test(before);
    if (isName || !hasTemperatures()) return null;
    return `${number} degrees ${letter === 'C' ? 'Celsius' : 'Fahrenheit'}`;
  }

  return {
    trigger: /\d[mpCF]\b/,
    rules: [
      [/(?<![^\s(])(\d[\d.,]{0,8})m\b(?![/'’-]| \d)/g, readLetterM],
      [/(?<![^\s(])(\d{2,3}(?:\.\d)?|\d\.\d)([CF])\b(?![/'’+#-])/g, readTemperature],
      [
        /(?<![^\s(])(\d{1,3}(?:\.\d\d?)?)p\b(?!\.m)/g,
        ({ groups: [number] }) =>
          hasPounds() && !hasVideoModes() && number !== '1' ? `${number} pence` : null,
      ],
    ],
  };
}
