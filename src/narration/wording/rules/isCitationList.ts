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

/** Whether `text`, which is in brackets, only cites works by author and year. */
export function isCitationList(text: string): boolean {
  return (
    /\d{4}|n\.d\./.test(text) &&
    CITATION_MARK_PATTERN.test(text) &&
    !DATE_PATTERN.test(text) &&
    text.split('; ').every((citation) => CITATION_PATTERN.test(citation))
  );
}
