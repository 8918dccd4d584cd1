import type { RuleMatch, RuleSet } from '../applyRules';

// prettier-ignore
const MONTH_NAMES = [
  'Januar', 'Februar', 'März', 'April', 'Mai', 'Juni', 'Juli', 'August', 'September', 'Oktober',
  'November', 'Dezember',
];
const DAY_NAMES = ['Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag', 'Sonntag'];
// prettier-ignore
const FRACTION_NAMES: Record<string, string> = {
  '1/2': 'einhalb', '1/3': 'ein Drittel', '2/3': 'zwei Drittel', '1/4': 'ein Viertel', '3/4': 'drei Viertel',
  '1/8': 'ein Achtel',
};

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
    trigger: /\d/,
    rules: [
      [/(?<=\d)[.,][-–]{1,2}(?![\d\w])|(?<=\d)['’](?=\d{3}\b)/g, ''],
      [
        /\b(?<!\.)(\d\d?)\.(\d\d?)\.((?:19|20)\d\d)\b/g,
        ({ groups: [day, month, year] }) => {
          const monthName = MONTH_NAMES[Number(month) - 1];
          return monthName ? `${Number(day)}. ${monthName} ${year}` : null;
        },
      ],
      [/\b0(?=\d\. [JFMASOND][a-zä]{2})(?<![\d.,:]0)/g, ''],
      [/\b(\d\d?\.) ?[-–] ?(?=\d\d?\.)/g, '$1 bis '],
      // A score. The minutes of a time have two digits, and its hours end at 24.
      [/\b(?<!:)(\d\d?(?=:\d\b)|2[5-9]|[3-9]\d):(\d\d?)\b(?![:,]\d| Min| Stunden)/g, '$1 zu $2'],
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
