import type { RuleMatch } from '../applyRules';

const DURATION_PREFIX_PATTERN =
  /(?:\b(?:about|after|by|every|for|from|in|just|only|takes?|time of|to|took|under|within|nach|um|von)|[:+(]) ?$/i;
const DURATION_SUFFIX_PATTERN =
  /^ (?:ahead|behind|clear|delay|faster|off|per|quicker|slower|timeout)/;
const MIN_WATT_COUNT = 45;
const MOBILE_NETWORK_PATTERN = /network|phone|connect|coverage|signal|rollout|wi-?fi|mobile/i;

/** Whether a symbol that is also a word, an initial or part of a name is a unit in `match`. */
export function isUnit(
  { groups: [number = '', separator, symbol], before, after, text }: RuleMatch,
  language: string,
): boolean {
  const isVersion = /\.\d\d?\./.test(number);
  if (isVersion || /[$£€]$/.test(before)) return false;
  switch (symbol) {
    case 'in':
      return (
        !separator ||
        (text.endsWith('.') && /^ [a-z(]|^[,)]/.test(after)) ||
        (/\d by $/.test(before) && !/^ \w/.test(after))
      );
    case 'm':
      // In English, "9m" can also be millions or minutes.
      return (
        language !== 'en' ||
        separator === ' ' ||
        /\d by $|m by $/.test(before) ||
        /^ by \d/.test(after)
      );
    case 'g':
      return !/^[2-6]$/.test(number) || !MOBILE_NETWORK_PATTERN.test(before + after);
    case 'cal':
      return !before.endsWith('.');
    case 'w':
      // A small number of "w" is weeks.
      return !separator && Number(number) >= MIN_WATT_COUNT;
    case 'pc':
      return number.includes('.');
    case 'GB':
    case 'TB':
      // "9,000 TB cases".
      return (
        separator !== ' ' || language !== 'en' || !/^ [a-z]{3,}s\b(?<!versus|plus)/.test(after)
      );
    case 'MP':
      return separator !== ' ' || /camera|image|lens|photo|sensor/i.test(before + after);
    case 's':
      // The letter also makes a plural: "in her 20s", "two 747s".
      return (
        !/^[\d,]*0$|^\d{3}/.test(number) &&
        (DURATION_PREFIX_PATTERN.test(before) || DURATION_SUFFIX_PATTERN.test(after))
      );
    case 'st':
      return /^ \d\d? ?lb/.test(after);
    case 'BA':
    case 'BD':
    case 'BR':
      return !separator;
    case 'h':
    case 'L':
    case 'V':
    case 'W':
      if (!separator) return before !== '' || !after.startsWith(':');
      return separator === ' ' && !/^\.? [A-Z\d]/.test(after);
    default:
      return true;
  }
}
