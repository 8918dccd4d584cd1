export const SENTENCE_END_PATTERN = /[.!?。！？]["'”’»“)」]{0,3}$/;

/** Articles, conjunctions, prepositions and possessives that precede a noun, by ISO 639 code. */
const OPEN_ENDING_PATTERNS: Record<string, RegExp | undefined> = {
  de: / (?:der|die|das|de[ms]|und|oder|vo[mn]|im|zu[mr]|für|dass|eine[mnrs]?)$/,
  en: /(?: (?:an?|the|of|and|or|&|than|from|into|between|y?our|their|its)|[.!?] (?:An?|At|The|With))$/,
  es: / (?:el|la|l[ao]s|una|y|del?)$/,
  fr: / (?:l[ae]|les|une|et|d[eu]|des|aux)$/,
  it: / (?:il|l[ae]|una|di|del|della)$/,
  nl: / (?:de|het|een|en)$/,
  pt: / (?:[ao]s?|uma|e|d[aeo])$/,
};

/** Whether `text` ends with a word that no sentence, heading or line of verse ends with. */
export function hasOpenEnding(text: string, language: string): boolean {
  return OPEN_ENDING_PATTERNS[language]?.test(`. ${text}`) ?? false;
}
