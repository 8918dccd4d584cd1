import { countBy, uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import type { RuleMatch, RuleSet } from '../applyRules';
import { getStateName } from '../vocabulary/stateNames';
import { parseRomanNumeral } from './numeralRules';
import { buildUnitLetterRules } from './unitLetterRules';

/** Builds the rules for notations that only the rest of `story`, its whole spoken text, explains. */
type StoryRuleBuilder = (story: string) => RuleSet;

const TOWN_AND_CODE_PATTERN =
  /(?<=\b[A-Z][a-z]{2,20}), ([A-Z]{2})\b(?! [A-Z]{2}|, [A-Z]{2}|[&/-])/g;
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

  return { trigger: / \([A-Z][A-Z\d-]{2}/, rules: [[/ \(([A-Z][A-Z\d-]{2,20})\)/g, removeCode]] };
}

/** "I." and "V." are initials, unless the story also has a section "II.". */
function buildSectionNumberRules(story: string): RuleSet {
  const hasSections = once(() => /^II[.)](?: |$)/m.test(story));
  return {
    trigger: /^[IVX]{1,5}[.)]/m,
    rules: [
      [
        /^[IVX]{1,5}(?=[.)](?: (?![A-Z]\.)|$))/g,
        ({ text }) => (hasSections() ? (parseRomanNumeral(text)?.toString() ?? null) : null),
      ],
    ],
  };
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

/** A heading's capitals hide that "Ropes/Cables" are no names. Their lower case elsewhere shows it. */
function buildWordPairRules(story: string): RuleSet {
  const getWords = once(() => new Set(story.match(/(?<= )[a-z][a-z-]+(?![./]\w)/g)));

  function readPair({ groups }: RuleMatch): string | null {
    const areCommonWords = groups.every((word) => getWords().has(word.toLowerCase()));
    return areCommonWords ? groups.join(' and ') : null;
  }

  return {
    trigger: /[a-z]\/[A-Z][a-z]/,
    rules: [
      [
        /(?<![^ (])([A-Z][a-z][A-Za-z-]{1,30})\/([A-Z][a-z][A-Za-z-]{1,30})(?![\w/]|\.\w)/g,
        readPair,
      ],
    ],
  };
}

/** In a report of cricket, "245/6" is the runs and the wickets. */
function buildCricketScoreRules(story: string): RuleSet {
  const isAboutCricket = once(() => story.includes('wicket'));

  function readScore({ groups }: RuleMatch): string | null {
    return isAboutCricket() ? groups.join(' for ') : null;
  }

  return { trigger: /\/\d\b/, rules: [[/(?<![^ (])(\d{2,3})\/(\d)(?![\w/]|\.\d)/g, readScore]] };
}

/** In a German report of a match, "(23.)" and "(90.+2)" are minutes. Elsewhere they are ranks or days. */
function buildMatchMinuteRules(story: string): RuleSet {
  const isMatchReport = once(() => /Halbzeit|Elfmeter|Strafraum|Nachspielzeit|Abpfiff/.test(story));

  function readMinute({ groups: [minute, addedMinutes], before }: RuleMatch): string | null {
    if (/Tabelle|Rang|Platz|(?:tag|woch) \($/.test(before) || !isMatchReport()) return null;
    return `${Number(minute) + Number(addedMinutes)}. Minute`;
  }

  return {
    trigger: /\d\.[)+,‘’']/,
    rules: [[/\b(\d{1,3})\.(?:\+(\d\d?)\.?)?(?:[‘’']|(?<=\([\d., +]{2,20})(?=[),]))/g, readMinute]],
  };
}

const BUILDERS_BY_LANGUAGE: Record<string, StoryRuleBuilder[] | undefined> = {
  en: [
    buildCodeRules,
    buildUnitLetterRules,
    buildStateCodeRules,
    buildWordPairRules,
    buildCricketScoreRules,
  ],
  de: [buildMatchMinuteRules],
};

/** Lists the rules whose trigger occurs in `story`, which has one sentence a line. */
export function listStoryRules(story: string, language: string): RuleSet[] {
  return [buildSectionNumberRules, ...(BUILDERS_BY_LANGUAGE[language] ?? [])]
    .map((buildRules) => buildRules(story))
    .filter(({ trigger }) => trigger.test(story));
}
