import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { DURATION_UNIT_NAMES } from '../vocabulary/unitNames';
import { inflectNoun } from './grammar';

/** Each of these has the hours, the minutes and the seconds as its groups. */
const DURATION_PATTERNS = [
  // "2:08:15".
  /\b(?<![:.])(0?\d):([0-5]\d):([0-5]\d(?:[.,]\d{1,3})?)\b(?!:)(?: ?(?:h|hours|Stunden)\b)?/g,
  // "1:44.22" and "3:20 minutes". A comma without a unit can separate two verses.
  /\b(?<![:.])()(\d\d?):([0-5]\d(?:\.(?!\d00)\d{1,3}|(?:,\d{1,3})?(?= ?[Mm]in)))(?![\d:])(?: ?[Mm]in(?:s|ut[eio][ns]?)?\b)?/g,
  // "2:45 Stunden". The words for hours of the other languages also follow a time of day.
  /\b(?<![:.])([0-5](?=:\d\d ?h\b)|\d\d?(?=:\d\d St)):([0-5]\d)() ?(?:h\b|Stunden|Std\b(?:\.(?= ))?)/g,
  // 3h14'47" and 1'06", but not the height 5'11".
  /\b(?![4-7].1[01])(?:(\d\d?)[h.:] ?)?(\d\d?)['‘’′] ?([0-5]\d)(?:['‘’]{2}|["”″])/g,
];
/** A preposition of time or a date before a time of day. */
const CLOCK_PREFIX_PATTERN =
  /(?:^| )(?:at(?: [a-z]+)?|after|around|before|since|until|ab|gegen|um|à|às|las|alle|om|\S*\d{4},?) $/i;
const CLOCK_SUFFIX_PATTERN = /^ ?(?:[ap]\.?m\b|[AP]\.?M\b|Uhr|UTC|[A-Z]{1,3}T\b|local)/;

/** Writes out the durations that a voice would read as a time of day. */
export function buildDurationRules(language: PhraseLanguage): RuleSet[] {
  function readDuration({ groups, before, after }: RuleMatch): string | null {
    if (CLOCK_PREFIX_PATTERN.test(before) || CLOCK_SUFFIX_PATTERN.test(after)) return null;
    const parts = DURATION_UNIT_NAMES[language].flatMap((forms, index) => {
      const count = (groups[index] ?? '').replace(/^0(?=\d)/, '');
      return /^0?$/.test(count) ? [] : `${count} ${inflectNoun(forms, count === '1')}`;
    });
    return parts.join(' ') || null;
  }

  return [
    {
      trigger: /\d:\d\d(?:[:.,]\d| ?(?:h\b|[Mm]in|St))|\d['‘’′] ?\d\d/,
      rules: DURATION_PATTERNS.map((pattern) => [pattern, readDuration]),
    },
  ];
}
