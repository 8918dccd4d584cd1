const NAME = "[A-ZÀ-Þ][A-Za-zÀ-ž.’'-]*";
/** A list of surnames, or the name of a journal or an institution. */
const AUTHORS = `(?:(?:de|van|von) )?${NAME}(?:,? (?:(?:&|and|und|de|for|in|of|van|von) )?${NAME}){0,7}(?: et al\\.?)?`;
const YEAR = '(?:(?:19|20)\\d\\d[a-z]?|n\\.d\\.)';
const PAGES = '[,:] ?(?:pp?\\.|S\\.)? ?\\d[\\d–-]*f{0,2}\\.?';
const CITATION_PATTERN = new RegExp(
  `^(?:see (?:also )?|e\\.g\\.,? |cf\\. |vgl\\. )?${AUTHORS},? ${YEAR}(?:, ${YEAR})*(?:${PAGES})?$`,
);
/** "Euro 2024" and "Marsh 2024" look alike, so one of these marks must show a citation. */
const CITATION_MARK_PATTERN = /[,:]|et al| (?:&|and|und) |^(?:see|cf\.|vgl\.) |^[A-Z]{3,5} \d/;
const DATE_PATTERN =
  /\b(?:(?:Jan|Febr?)(?:uary?)?|Mar(?:ch)?|März|Apr(?:il)?|Ma[iy]|Ju[nl][eiy]?|Aug(?:ust)?|(?:Sept?|Nov|De[cz])(?:ember)?|O[ck]t(?:ober)?|Spring|Summer|Autumn|Fall|Winter)\.?,? \d/;

/** These give a place in a work, or a court's file. */
const LOCATOR_PATTERN =
  /\b(?:(?:pp?|S|Rd?n|Tz|[Vv]ol|Ch)\. ?\d|(?:[Ii]bid|[Ee]bd|op\. cit|a\.? ?a\.? ?O|et al|Az)\b|Aktenzeichen|(?:Urt|Beschl)\w*\.? v\.)/;
const LOWER_CASE_WORD_PATTERN =
  /(?:^| )(?!(?:also|and|auch|ibid|nach|pages?|see|siehe|und|van|vo[mn])\b)[a-zß-ž]{3}(?!\.)/g;
/** A citation is names and numbers. A remark that has a citation in it has more words than this. */
const MAX_WORD_SHARE = 0.15;

/** Whether `text`, which is in brackets, only cites works or judgments. */
export function isCitationList(text: string): boolean {
  if (LOCATOR_PATTERN.test(text)) {
    const wordCount = text.match(LOWER_CASE_WORD_PATTERN)?.length ?? 0;
    return wordCount <= text.split(' ').length * MAX_WORD_SHARE;
  }
  return (
    /\d{4}|n\.d\./.test(text) &&
    CITATION_MARK_PATTERN.test(text) &&
    !DATE_PATTERN.test(text) &&
    text.split('; ').every((citation) => CITATION_PATTERN.test(citation))
  );
}
