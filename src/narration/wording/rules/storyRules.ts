import { countBy, uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import type { RuleMatch, RuleSet } from '../applyRules';
import { getStateName } from '../vocabulary/stateNames';
import { buildUnitLetterRules } from './unitLetterRules';

/** Before a noun, the code can open a clause: "In May, CT scans rose". */
const TOWN_AND_CODE_PATTERN =
  /(?<=\b[A-Z][a-z]{2,20}), ([A-Z]{2})(?=[.;)]|$|, (?![A-Z]{2})| (?:and|at|in|on|to) )/g;
/** These codes also follow a name as a degree, a city or a term. */
const OTHER_CODE_PATTERN = /AB|ID|LA|MA|MD|MS|ND|PA|QC/;
const MIN_STATE_COUNT = 3;

/** A stock's symbol is made of the letters of its name. Unlike an initialism, it is never spoken. */
function isTicker(code: string, before: string): boolean {
  const name = /(?:\b[A-Z\d][\w&.’'-]* ){0,2}\b[A-Z\d][\w&.’'-]*$/.exec(before)?.[0] ?? '';
  const capitals = before.replace(/\b[a-z]/g, (letter) => letter.toUpperCase()).match(/[A-Z]/g);
  const isInitialism = [...code].every((letter) =>
    capitals?.slice(-code.length - 3).includes(letter),
  );
  return (
    !isInitialism &&
    ` ${name}`.includes(` ${code.charAt(0)}`) &&
    [...code].every((character) => name.toUpperCase().includes(character))
  );
}

/** Omits a stock's symbol or a reference number in parentheses, unless the story uses it again. */
function buildCodeRules(story: string): RuleSet {
  const getCounts = once(() => countBy(story.match(/\b[A-Z][A-Z\d-]{2,}\b/g) ?? [], String));
  const isAboutStocks = once(() => /\b(?:[Ss]hares|[Ss]tocks?|Nasdaq|Wall Street)\b/.test(story));

  function removeCode({ groups: [code = ''], before }: RuleMatch): string | null {
    const isReferenceNumber = /^(?!ISO|IEC|RFC)(?=.{8})(?:\D*\d){4}/.test(code);
    const isNeedless = isReferenceNumber || (isAboutStocks() && isTicker(code, before));
    return isNeedless && getCounts()[code] === 1 ? '' : null;
  }

  // Three letters are too often an initialism.
  return { trigger: / \([A-Z][A-Z\d-]{3}/, rules: [[/ \(([A-Z][A-Z\d-]{3,20})\)/g, removeCode]] };
}

/** A code such as "IN" or "OR" after a town is a state where the story has several such places. */
function buildStateCodeRules(story: string): RuleSet {
  const listsPlaces = once(() => {
    const regions = story.match(/(?<=[a-z], )[A-Z][A-Za-z]+\b(?!, [A-Z]{2})/g) ?? [];
    const states = uniq(regions).filter(
      (name) => !OTHER_CODE_PATTERN.test(name) && getStateName(name),
    );
    return states.length >= MIN_STATE_COUNT;
  });

  function readCode({ groups: [code = ''] }: RuleMatch): string | null {
    const stateName = OTHER_CODE_PATTERN.test(code) ? null : getStateName(code);
    return stateName && listsPlaces() ? `, ${stateName}` : null;
  }

  return { trigger: /, [A-Z]{2}\b/, rules: [[TOWN_AND_CODE_PATTERN, readCode]] };
}

/** Lists the rules for the English notations that only the rest of `story`, its spoken text, explains. */
export function listStoryRules(story: string): RuleSet[] {
  return [buildCodeRules(story), buildUnitLetterRules(story), buildStateCodeRules(story)].filter(
    ({ trigger }) => trigger.test(story),
  );
}
