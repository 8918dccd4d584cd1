import type { RuleMatch } from '../applyRules';

const NAME = "[A-ZÀ-Þ][A-Za-zÀ-ž.’'-]*";
/** A list of surnames, or the name of a journal or an institution. */
const AUTHORS = `(?:(?:de|van|von) )?${NAME}(?:,? (?:(?:&|and|und|de|for|in|of|van|von) )?${NAME}){0,7}`;
const YEAR = '(?:(?:19|20)\\d\\d[a-z]?|n\\.d\\.)';
/** "Marsh & Quay, 2019", "see Marsh 2019, 2021" or "Marsh 2020: 14". */
const CITATION_PATTERN = new RegExp(
  `^(?:see (?:also )?|e\\.g\\.,? |cf\\. |vgl\\. )?${AUTHORS},? ${YEAR}(?:, ${YEAR})*(?:[,:] ?\\d[\\d–-]*f{0,2}\\.?)?$`,
);
/** A second author, a page or "see" tells a citation from "Euro 2024" and "Paris, 2024". */
const CITATION_MARK_PATTERN = /:| (?:&|and|und) |^(?:see|cf\.|vgl\.) /;
const DATE_PATTERN =
  /\b(?:(?:Jan|Febr?)(?:uary?)?|Mar(?:ch)?|März|Apr(?:il)?|Ma[iy]|Ju[nl][eiy]?|Aug(?:ust)?|(?:Sept?|Nov|De[cz])(?:ember)?|O[ck]t(?:ober)?|Spring|Summer|Autumn|Fall|Winter)\.?,? \d/;

/** A position after a work's name, as in "Tides, p. 4", a scholar's abbreviation, or a court's file. */
const LOCATOR_PATTERN =
  /[,\d] (?:pp?|S|[Vv]ol|Ch)\. ?\d|\b(?:Rd?n|Tz)\. ?\d|\b(?:[Ii]bid|[Ee]bd|op\. cit|a\.? ?a\.? ?O|et al|Az|Aktenzeichen)\b|\b(?:Urt|Beschl)\w*\.? v\./;
const LOWER_CASE_WORD_PATTERN =
  /(?:^| )(?!(?:also|and|auch|ibid|nach|pages?|see|siehe|und|van|vo[mn])\b)[a-zß-ž]{3}(?!\.)/g;
/** A citation is names and numbers. A remark that has a citation in it has more words than this. */
const MAX_WORD_SHARE = 0.15;

/** Whether the first group of `match`, which is in brackets, only cites works or judgments. */
export function isCitationList({ groups: [text = ''], before, after }: RuleMatch): boolean {
  if (LOCATOR_PATTERN.test(text)) {
    const wordCount = text.match(LOWER_CASE_WORD_PATTERN)?.length ?? 0;
    return wordCount <= text.split(' ').length * MAX_WORD_SHARE;
  }
  if (!/\d{4}|n\.d\./.test(text) || DATE_PATTERN.test(text)) return false;
  // A source closes its statement. A place, a film or a publisher follows the name that it explains.
  const closesStatement = /^$| [^A-Z ]+$/.test(before) && /^[.;]?$/.test(after);
  const isCertain =
    CITATION_MARK_PATTERN.test(text) || (closesStatement && /,|^[A-Z]{3,5} \d/.test(text));
  return isCertain && text.split('; ').every((citation) => CITATION_PATTERN.test(citation));
}
