import { EMOJI_PATTERN } from '../../emojiPattern';
import { startsWithOpeningWord } from '../../sentences/openingWords';
import type { RuleMatch, RuleSet } from '../applyRules';

/** ":-)", ";P", "<3" or "^_^" as a word, or a smile that is attached to the last word. */
const EMOTICON_PATTERN =
  /(?<=^|[\s.!])(?:[:;=]['-]?[()DPp]+|:-?[O/|]|<3(?! [a-z]|[.,])|\^_?\^|xD)(?=$|[\s.,!])|(?<=[a-z])(?:[:;]-?\)$|\^\^)/g;

function convertStarsToFraction({ groups: [filled = '', half, empty = ''] }: RuleMatch): string {
  const starCount = filled.length + (half ? 1 : 0) + empty.length;
  // A style sheet often colours only some of five filled stars.
  return starCount === 5 && filled.length < 5 ? ` ${filled.length}${half ? '.5' : ''}/5 ` : ', ';
}

/** Removes emoji and emoticons, and turns a row of stars into a rating. */
export function buildEmojiRules(language: string): RuleSet[] {
  /** Posts often have an emoji in place of a full stop. */
  function endsSentence({ before, after }: RuleMatch): boolean {
    return / [a-zß-ž]{2,} ?$/.test(before) && startsWithOpeningWord(after.trimStart(), language);
  }

  return [
    {
      trigger: /[^ -~À-ž–—‘’“”„…]/,
      rules: [
        [/(★{1,9})(½?)(☆{0,9})(?: ?\(\d{1,6}\))?/g, convertStarsToFraction],
        [EMOJI_PATTERN, (match) => (endsSentence(match) ? '. ' : ' ')],
      ],
    },
    {
      trigger: /[:;=]['-]?[()DPpO/|]|<3|\^|xD/,
      rules: [[EMOTICON_PATTERN, (match) => (endsSentence(match) ? '.' : '')]],
    },
  ];
}
