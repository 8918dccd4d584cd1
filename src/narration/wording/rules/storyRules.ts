import { countBy, uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import type { RuleMatch, RuleSet } from '../applyRules';
import { getStateName } from '../vocabulary/stateNames';
import { inflectNoun, isAttributive } from './grammar';
import { parseRomanNumeral } from './numeralRules';

/** Builds the rules for notations that only the rest of `story`, its whole spoken text, explains. */
type StoryRuleBuilder = (story: string) => RuleSet;

const TOWN_AND_CODE_PATTERN =
  /(?<=\b[A-Z][a-z]{2,20}), ([A-Z]{2})\b(?! [A-Z]{2}|, [A-Z]{2}|[&/-])/g;
/** These codes also follow a person's name, as a degree. */
const DEGREE_PATTERN = /AB|MA|MD|MS|ND|PA|QC/;
const MIN_STATE_COUNT = 3;

function buildStoryTest(story: string, pattern: RegExp): () => boolean {
  return once(() => pattern.test(story));
}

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
const buildCodeRules: StoryRuleBuilder = (story) => {
  const getCounts = once(() => countBy(story.match(/\b[A-Z][A-Z\d-]{2,}\b/g) ?? [], String));

  const isAboutStocks = buildStoryTest(story, /\b(?:[Ss]hares|[Ss]tocks?|Nasdaq|Wall Street)\b/);

  function removeCode({ groups: [code = ''], before }: RuleMatch): string | null {
    const isReferenceNumber = /^(?!ISO|IEC|RFC)(?=.{8})(?:\D*\d){4}/.test(code);
    const isNeedless = isReferenceNumber || (isAboutStocks() && isTicker(code, before));
    return isNeedless && getCounts()[code] === 1 ? '' : null;
  }

  return { trigger: / \([A-Z][A-Z\d-]{2}/, rules: [[/ \(([A-Z][A-Z\d-]{2,20})\)/g, removeCode]] };
};

/** "I." and "V." are initials, unless the story also has a section "II.". */
const buildSectionNumberRules: StoryRuleBuilder = (story) => {
  const hasSections = buildStoryTest(story, /^II[.)](?: |$)/m);
  return {
    trigger: /^[IVX]{1,5}[.)]/m,
    rules: [
      [
        /^[IVX]{1,5}(?=[.)](?: (?![A-Z]\.)|$))/g,
        ({ text }) => (hasSections() ? (parseRomanNumeral(text)?.toString() ?? null) : null),
      ],
    ],
  };
};

/** "40m" is a length or a count, "60C" a temperature or a name, and "50p" a price or a frame rate. */
const buildUnitLetterRules: StoryRuleBuilder = (story) => {
  const hasLengths = buildStoryTest(story, /\d (?:centi|kilo|milli)?met(?:er|re)/);
  const hasMillions = buildStoryTest(story, /\d [mb]illion/);
  const hasTemperatures = buildStoryTest(story, /temperature|\d degrees|\bheat/i);
  const hasPounds = buildStoryTest(story, /£|illion pound/);
  const hasVideoModes = buildStoryTest(story, /1080p|[468]K/);

  function readLetterM(match: RuleMatch): string | null {
    const [number] = match.groups;
    if (hasLengths() && !hasMillions()) {
      return `${number} ${inflectNoun('meter(s)', number === '1' || isAttributive(match))}`;
    }
    const countsPlural = /^ (?:[A-Za-z]+ )?[A-Za-z]{3,}s\b/.test(match.after);
    return countsPlural && hasMillions() && !hasLengths() && !/\bthe $/.test(match.before)
      ? `${number} million`
      : null;
  }

  function readTemperature({ groups: [number, letter], before }: RuleMatch): string | null {
    const isName = /(?:\S [A-Z]\w*|apartment|flat|gate|room|row|seat) $/.test(before);
    if (isName || !hasTemperatures()) return null;
    return `${number} degrees ${letter === 'C' ? 'Celsius' : 'Fahrenheit'}`;
  }

  return {
    trigger: /\d[mpCF]\b/,
    rules: [
      [/(?<![^\s(])(\d[\d.,]{0,8})m\b(?![/'’-]| \d)/g, readLetterM],
      [/(?<![^\s(])(\d{2,3}(?:\.\d)?|\d\.\d)([CF])\b(?![/'’+#-])/g, readTemperature],
      [
        /(?<![^\s(])(\d{1,3}(?:\.\d\d?)?)p\b(?!\.m)/g,
        ({ groups: [number] }) =>
          hasPounds() && !hasVideoModes() && number !== '1' ? `${number} pence` : null,
      ],
    ],
  };
};

/** A code such as "IN" or "OR" after a town is a state where the story has several such places. */
const buildStateCodeRules: StoryRuleBuilder = (story) => {
  const listsPlaces = once(() => {
    const regions = story.match(/(?<=[a-z], )[A-Z][A-Za-z]+\b(?!, [A-Z]{2})/g) ?? [];
    const states = uniq(regions).filter((name) => !DEGREE_PATTERN.test(name) && getStateName(name));
    return states.length >= MIN_STATE_COUNT;
  });

  function readCode({ groups: [code = ''] }: RuleMatch): string | null {
    const stateName = DEGREE_PATTERN.test(code) || code === 'LA' ? null : getStateName(code);
    return stateName && listsPlaces() ? `, ${stateName}` : null;
  }

  return { trigger: /, [A-Z]{2}\b/, rules: [[TOWN_AND_CODE_PATTERN, readCode]] };
};

/** In a German report of a match, "(23.)" and "(90.+2)" are minutes. Elsewhere they are ranks or days. */
const buildMatchMinuteRules: StoryRuleBuilder = (story) => {
  const isMatchReport = buildStoryTest(story, /Halbzeit|Elfmeter|Strafraum|Nachspielzeit|Abpfiff/);

  function readMinute({ groups: [minute, addedMinutes], before }: RuleMatch): string | null {
    if (/Tabelle|Rang|Platz|(?:tag|woch) \($/.test(before) || !isMatchReport()) return null;
    return `${Number(minute) + Number(addedMinutes)}. Minute`;
  }

  return {
    trigger: /\d\.[)+,‘’']/,
    rules: [[/\b(\d{1,3})\.(?:\+(\d\d?)\.?)?(?:[‘’']|(?<=\([\d., +]{2,20})(?=[),]))/g, readMinute]],
  };
};

const BUILDERS_BY_LANGUAGE: Record<string, StoryRuleBuilder[] | undefined> = {
  en: [buildCodeRules, buildUnitLetterRules, buildStateCodeRules],
  de: [buildMatchMinuteRules],
};

/** Lists the rules whose trigger occurs in `story`, which has one sentence a line. */
export function listStoryRules(story: string, language: string): RuleSet[] {
  return [buildSectionNumberRules, ...(BUILDERS_BY_LANGUAGE[language] ?? [])]
    .map((buildRules) => buildRules(story))
    .filter(({ trigger }) => trigger.test(story));
}
