import type { RuleMatch, RuleSet } from '../applyRules';
import { getFinalStop } from './grammar';

// prettier-ignore
const MONTH_NAMES = [
  'Januar', 'Februar', 'März', 'April', 'Mai', 'Juni', 'Juli', 'August', 'September', 'Oktober',
  'November', 'Dezember',
];
const DAY_NAMES = ['Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag', 'Sonntag'];
// prettier-ignore
const FRACTION_NAMES: Record<string, string> = {
  '1/2': 'einhalb', '1/3': 'ein Drittel', '2/3': 'zwei Drittel', '1/4': 'ein Viertel', '3/4': 'drei Viertel',
  '1/5': 'ein Fünftel', '1/8': 'ein Achtel',
};

// prettier-ignore
const ADJECTIVE_STEMS: Record<string, string> = {
  sog: 'sogenannt', ehem: 'ehemalig', hl: 'heilig', dt: 'deutsch', ev: 'evangelisch', evang: 'evangelisch',
  kath: 'katholisch', stellv: 'stellvertretend', stv: 'stellvertretend', kant: 'kantonal', eidg: 'eidgenössisch',
};
const WEAK_ENDING_PREFIX_PATTERN =
  /(?:\b(?:[Aa]m|aus|[Bb]eim?|[Dd]e[mns]|[Ee]ine[mnrs]|[Ii][mn]|[Mm]it|[Vv]o[mn]|[Zz]u[mr]?)|\b(?:an|auf|aus|bei|[Ii]n|mit|nach|von|[A-Z]\S+) der) $/;
/** "3.5." is also a version or a section at the end of a sentence. */
const DATE_PREFIX_PATTERN =
  /(?:\b(?:[Aa][bm]|bis|de[mn]|[Ss]eit|[Vv]om|zum|\w+tag,?|Mittwoch,?|Stand:?) |\()$/;
/** These show two numbers with a colon to be a score, though they could be a time. */
const SCORE_PREFIX_PATTERN =
  /(?:\b(?:mit|zum|beim|das|dem|ein(?:em)?|Maßstab|Verhältnis|Faktor) |\d:\d\d? \()$/i;

function readDate(match: RuleMatch): string | null {
  const [day = '', month = '', year = ''] = match.groups;
  const monthName = MONTH_NAMES[Number(month) - 1];
  const isCertain =
    year.length === 4 ||
    /^0\d\.\d\d|^\d\d\.0/.test(match.text) ||
    DATE_PREFIX_PATTERN.test(match.before) ||
    /^ (?:bis|um) \d/.test(match.after);
  if (!monthName || !isCertain || Number(day) > 31) return null;
  return `${Number(day)}. ${monthName}${year ? ` ${year}` : getFinalStop(match)}`;
}

/** The minutes of a time have two digits, and its hours end at 24. */
function readScore({ groups: [first = '', second = ''], before, after }: RuleMatch): string | null {
  const startsCompound = /^-[A-ZÄÖÜ](?!hr)/.test(after);
  const canBeTime = second.length === 2 && Number(first) <= 24;
  const isScore = !canBeTime || startsCompound || SCORE_PREFIX_PATTERN.test(before);
  if (!isScore || /^0\d/.test(second)) return null;
  return [first, 'zu', second].join(startsCompound ? '-' : ' ');
}

function expandName(names: string[], match: RuleMatch): string {
  const [prefix = ''] = match.groups;
  return `${names.find((name) => name.startsWith(prefix))}${getFinalStop(match)}`;
}

/** The word before an adjective shows most of its endings, without the gender of its noun. */
function readAdjective({ groups: [abbreviation = ''], before, after }: RuleMatch): string {
  const stem = ADJECTIVE_STEMS[abbreviation.toLowerCase()];
  if (/\b[Ee]in $/.test(before)) return `${stem}er`;
  const isPlural = /\b[Dd]ie $/.test(before) && /^ \S+(?:en|s)\b/.test(after);
  return `${stem}${isPlural || WEAK_ENDING_PREFIX_PATTERN.test(before) ? 'en' : 'e'}`;
}

function readSingleMagnitude({ groups: [suffix], before }: RuleMatch): string {
  const isDative = /\b(?:ab|bei|mit|von|zu) (?:etwa |fast |knapp |rund |über )?$/i.test(before);
  return `${isDative ? 'einer' : 'eine'} ${suffix === 'io' ? 'Million' : 'Milliarde'}`;
}

/** Writes out the notations that are particular to German. */
// prettier-ignore
export const GERMAN_RULES: RuleSet[] = [
  {
    // A word for all genders, such as "Leser*innen", is spoken with a short break.
    trigger: /[*:_/·(]-?[iIrn]|Innen/,
    rules: [
      [/(?<=[a-zäöüß])(?:[*:_·]|\/-?)[iI](?=n(?:nen[a-zäöüß]*)?\b)|(?<=[a-z]{3})I(?=nnen\b)/g, '-i'],
      [/(?<=[a-z])\((in(?:n|nen)?)\)/g, '-$1'],
      [/(?<=e)\(([rn])\)/g, '$1'],
      [/(?<=e)(?:[*:_]|\/-?)([rn])\b/g, '$1'],
    ],
  },
  {
    trigger: /[-–/]|str\./,
    rules: [
      [
        /\b(Mo|Di|Mi|Do|Fr|Sa)\.? ?[-–] ?(Di|Mi|Do|Fr|Sa|So)\b\.?(?=[:,]? (?:\d|von))/g,
        ({ groups }) => groups.map((prefix) => DAY_NAMES.find((name) => name.startsWith(prefix))).join(' bis '),
      ],
      [/(?<=[a-zß])str\.(?= \d)/g, 'straße'],
      [/\bUS-?\$/g, 'US-Dollar'],
      [/ \([mw]\/[mw](?:\/[dx])?\)/g, ''],
    ],
  },
  {
    trigger: /[gmlhtv]\. /,
    rules: [[/\b(?<!\.)([Ss]og|ehem|[Hh]l|dt|ev|evang|kath|stellv|stv|kant|eidg)\.(?= [„"»]?[A-ZÄÖÜ]|(?<=og\.) )(?<!\d hl\.)/g, readAdjective]],
  },
  {
    trigger: /\d/,
    rules: [
      [/(?<=\d)[.,][-–]{1,2}(?![\d\w])|(?<=\d)['’](?=\d{3}\b)/g, ''],
      [/\b(\d\d?\.) ?[-–] ?(?=\d\d?\.)/g, '$1 bis '],
      [/\b(?<!\.)(\d\d?)\.(\d\d?)\.((?:19|20)?\d\d\b)?(?!\w|\.\d| Uhr)/g, readDate],
      [/\b(Jan|Febr?|Apr|Aug|Sept?|Okt|Nov|Dez)\b(?:(?<=(?:\d\.|ab|bis|Ende|Anfang|Mitte|von) \w+)(?<!Jan)\.?|(?<=\d\. Jan)\.|\.?(?= \d{4}))/g, (match) => expandName(MONTH_NAMES, match)],
      [/\b(Mo|Di|Mi|Do|Fr|Sa|So)(?:\.?[,:]|(?<!Fr)\.|\.(?= \d\d?\. ))(?= (?:\d|und|bis|von|ab ))/g, (match) => `${expandName(DAY_NAMES, match)}${match.text.replace(/^\w+\.?/, '')}`],
      [/\b0(?=\d\. [JFMASOND][a-zä]{2})(?<![\d.,:]0)/g, ''],
      [/(?<=:\d\)? )n\. ?V\./g, 'nach Verlängerung'], [/(?<=:\d )i\. ?E\./g, 'im Elfmeterschießen'],
      [/\b(?<!:)(\d{1,3}):(\d{1,3})\b(?![:,]\d| Uhr)/g, readScore],
      [/(?<=\d) ?(?:\.{3}|…) ?(?=\+?\d)/g, ' bis '],
      [/\b(?<![/.,])\d\/\d\b(?!\/)/g, ({ text }) => FRACTION_NAMES[text] ?? null],
      [/\b(\d{1,3}) ?x(?= [A-Za-zÄÖÜäöü])/g, '$1-mal'],
      // The capital of the ingredient after such a measure starts no sentence.
      [/(?<=\d (?:Msp|Pck|Stk))\.(?= )/g, ''],
      [/(?<=\d) ?%-?(?=ig)/g, '-prozent'],
      [/\b(?<![.,])1 M(io|rd)\b\.?(?=.)/g, readSingleMagnitude],
      [/(?<=\d) ?(Mio|Mrd)\b(?!\.)/g, ' $1.'],
    ],
  },
];
