import { memoize } from 'es-toolkit/function';
import { isPhraseLanguage, type PhraseLanguage } from '../phrases/buildPhrase';
import { applyRules, type RuleSet } from './applyRules';
import { buildAbbreviationRules } from './rules/abbreviationRules';
import { buildAddressRules, URL_PATTERN } from './rules/addressRules';
import { AMOUNT_RULES } from './rules/amountRules';
import { ANNOTATION_RULES } from './rules/annotationRules';
import { CAPITALS_RULES } from './rules/capitalsRules';
import { CHARACTER_RULES } from './rules/characterRules';
import { DATE_RULES } from './rules/dateRules';
import { buildDurationRules } from './rules/durationRules';
import { buildEmojiRules } from './rules/emojiRules';
import { ENGLISH_PICTOGRAPH_RULES, ENGLISH_SHORTHAND_RULES } from './rules/englishShorthandRules';
import { ENGLISH_WORD_RULES } from './rules/englishWordRules';
import { buildFormulaRules } from './rules/formulaRules';
import { FRACTION_RULES } from './rules/fractionRules';
import { GERMAN_DATE_RULES } from './rules/germanDateRules';
import { GERMAN_RULES } from './rules/germanRules';
import { MAGNITUDE_RULES } from './rules/magnitudeRules';
import { buildNumeralRules } from './rules/numeralRules';
import { PUNCTUATION_RULES } from './rules/punctuationRules';
import { QUANTITY_RULES } from './rules/quantityRules';
import { buildRangeRules } from './rules/rangeRules';
import { ROMANCE_RULES } from './rules/romanceRules';
import { buildSignRules } from './rules/signRules';
import { buildSlashRules } from './rules/slashRules';
import { STATE_RULES } from './rules/stateRules';
import { buildUnitRules } from './rules/unitRules';

const SPEAKABLE_PATTERN = /[\p{L}\p{N}]/u;
/** Most sentences have only words and simple punctuation, so that few rules can apply to them. */
const PLAIN_TEXT_PATTERN =
  /^["“„]?[a-z](?:[a-zàáã-ÿß'’"“”„]|[ -](?![ .,-])|,(?![a-z,]))*[.?!]?["”“]?$/i;

const listPlainTextRules = memoize((language: string): RuleSet[] => [
  ...(language === 'en' ? [...STATE_RULES, ...ENGLISH_WORD_RULES] : []),
  ...(isPhraseLanguage(language)
    ? [...buildAbbreviationRules(language), ...buildNumeralRules(language), ...CAPITALS_RULES]
    : []),
]);

const listRemovalRules = memoize((language: string): RuleSet[] => [
  {
    trigger: /[^ -~À-ž–—‘’“”„…]|[$&<{\\]/,
    rules: [
      ...CHARACTER_RULES,
      ...buildFormulaRules(language),
      ...(language === 'en' ? ENGLISH_PICTOGRAPH_RULES : []),
    ],
  },
  ...buildEmojiRules(language),
  ...ANNOTATION_RULES,
]);

/** The order matters: "$5-$8/mo" is an amount before it is a range, and a range before a rate. */
function listNumberRules(language: PhraseLanguage): RuleSet[] {
  if (language !== 'en') return [...buildRangeRules(language), ...buildUnitRules(language)];
  return [
    ...AMOUNT_RULES,
    ...buildRangeRules(language),
    ...MAGNITUDE_RULES,
    ...QUANTITY_RULES,
    ...buildUnitRules(language),
    ...FRACTION_RULES,
  ];
}

const listRules = memoize((language: string): RuleSet[] => {
  if (!isPhraseLanguage(language)) return [...buildAddressRules(language), ...PUNCTUATION_RULES];
  return [
    ...buildAddressRules(language),
    ...buildDurationRules(language),
    ...(language === 'de' ? [...GERMAN_DATE_RULES, ...GERMAN_RULES] : []),
    ...(language === 'en'
      ? [...STATE_RULES, ...ENGLISH_WORD_RULES, ...ENGLISH_SHORTHAND_RULES, ...DATE_RULES]
      : []),
    { trigger: /[\d¼-¾⅓-⅞]|°/, rules: listNumberRules(language) },
    ...(ROMANCE_RULES[language] ?? []),
    ...buildSlashRules(language),
    ...buildAbbreviationRules(language),
    ...buildNumeralRules(language),
    ...buildSignRules(language),
    ...CAPITALS_RULES,
    ...PUNCTUATION_RULES,
  ];
});

/**
 * Rewrites what a voice would spell out or misread. Returns an empty string
 * if `sentence` has nothing else to say.
 */
export function cleanSpokenText(sentence: string, language: string): string {
  if (PLAIN_TEXT_PATTERN.test(sentence)) return applyRules(sentence, listPlainTextRules(language));
  const text = applyRules(sentence, listRemovalRules(language));
  if (!isSpeakable(text.replace(URL_PATTERN, ''))) return '';
  return applyRules(text, listRules(language));
}

export function isSpeakable(text: string): boolean {
  return SPEAKABLE_PATTERN.test(text);
}
