import type { RuleMatch, RuleSet } from '../applyRules';

// prettier-ignore
const FRACTION_NAMES: Record<string, string> = {
  '1/2': 'einhalb', '1/3': 'ein Drittel', '2/3': 'zwei Drittel', '1/4': 'ein Viertel', '3/4': 'drei Viertel',
  '1/5': 'ein Fünftel', '1/8': 'ein Achtel',
};

// prettier-ignore
const ADJECTIVE_STEMS: Record<string, string> = {
  sog: 'sogenannt', ehem: 'ehemalig', hl: 'heilig', dt: 'deutsch', evang: 'evangelisch',
  kath: 'katholisch', stellv: 'stellvertretend', stv: 'stellvertretend',
};
/** After these words, an adjective ends in "-en". */
const WEAK_ENDING_PREFIX_PATTERN =
  /(?:\b(?:[Aa]m|aus|[Bb]eim?|[Dd]e[mns]|[Ee]ine[mnrs]|[Ii][mn]|[Mm]it|[Vv]o[mn]|[Zz]u[mr]?)|\b(?:an|auf|aus|bei|[Ii]n|mit|nach|von|[A-Z][a-zäöüß]+) der) $/;
/** These show two numbers with a colon to be a score, though they could be a time. */
const SCORE_PREFIX_PATTERN = /(?:\b(?:mit|zum|beim|das|Maßstab|Verhältnis|Faktor) |\d:\d\d? \()$/i;

/** The minutes of a time have two digits, and its hours end at 24. A quarter hour stays a time. */
function readScore({ groups: [first = '', second = ''], before, after }: RuleMatch): string | null {
  const startsCompound = /^-[A-ZÄÖÜ](?!hr)/.test(after);
  const canBeTime = second.length === 2 && Number(first) <= 24;
  const hasScoreContext = startsCompound || SCORE_PREFIX_PATTERN.test(before);
  const isScore = !canBeTime || (hasScoreContext && !/15|30|45/.test(second));
  if (!isScore || /^0\d/.test(second)) return null;
  return [first, 'zu', second].join(startsCompound ? '-' : ' ');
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
export const GERMAN_RULES: RuleSet[] = [
  {
    // A word for all genders is spoken with a short break: "Leser*innen", "LeserInnen", "Leser(innen)".
    trigger: /[*:_/·(]-?[iIrn]|Innen/,
    rules: [
      [
        /(?<=[a-zäöüß])(?:[*:_·]|\/-?)[iI](?=n(?:nen[a-zäöüß]*)?\b)|(?<=[a-z]{3})I(?=nnen\b)/g,
        '-i',
      ],
      [/(?<=[a-z])\((in(?:n|nen)?)\)/g, '-$1'],
      // "jede*r" and "jede(r)".
      [/(?<=e)(?:(?:[*:_]|\/-?)([rn])\b|\(([rn])\))/g, '$1$2'],
    ],
  },
  {
    trigger: /[gmlhtv]\. /,
    rules: [
      [
        /\b(?<!\.)([Ss]og|ehem|[Hh]l|dt|evang|kath|stellv|stv)\.(?= [„"»]?[A-ZÄÖÜ]|(?<=og\.) )(?<!\d hl\.)/g,
        readAdjective,
      ],
    ],
  },
  {
    trigger: /\d/,
    rules: [
      [/([a-zß])str\.(?= \d)/g, '$1straße'],
      // A pause would make two parties of "Bündnis 90/Die Grünen".
      [/Bündnis 90 ?\/ ?/g, 'Bündnis 90 '],
      [/\b24\/7(?![\w/-])/g, 'rund um die Uhr'],
      // The optional plural of an ingredient: "1 Ei(er)", "2 Ei(er)".
      [
        /^(\d+)( [A-Za-zäöü]{2,20})\((e[nr]?|n)\)/g,
        ({ groups: [count, noun, ending] }) => `${count}${noun}${count === '1' ? '' : ending}`,
      ],
      // A technical range: "220...240 V".
      [/(\d)(?:\.{3}|…)(?=\+?\d\d)/g, '$1 bis '],
      // "$20M".
      [/([$€])(\d[\d.,]{0,8}) ?(?:M|Mio\.?)(?!\w)/g, '$2 Mio. $1'],
      // The dash of "5,- €", and the Swiss separator of "10’000".
      [/(\d)(?:[.,][-–]{1,2}(?!\w)|['’](?=\d{3}\b))/g, '$1'],
      [/\b(?<!:)(\d{1,3}):(\d{1,3})\b(?![:,]\d| Uhr)/g, readScore],
      // After a noun, the slash joins two numbers: "Klasse 3/4".
      [
        /\b\d\/\d\b(?!\/)(?<!(?:[/.,]|[A-ZÄÖÜ][a-zäöüß]{4,20} )...)/g,
        ({ text }) => FRACTION_NAMES[text] ?? null,
      ],
      [/\b(\d{1,3}) ?x(?= [A-Za-zÄÖÜäöü])/g, '$1-mal'],
      // The capital of the ingredient after such a measure starts no sentence.
      [/(\d (?:Msp|Pck|Stk))\.(?= )/g, '$1'],
      // Without a law after its number, "Art." is the noun at the end of a sentence.
      [/\bArt\.(?= \d{1,3}[a-z]? (?:Abs|[A-Z]{2}|de[rs] ))/g, 'Artikel'],
      [/(\d) ?%-?(?=ig)/g, '$1-prozent'],
      [/\b(?<![.,])1 M(io|rd)\b\.?(?=.)/g, readSingleMagnitude],
      // With their full stops, the rules of abbreviations expand these.
      [/(\d) ?(Mio|Mrd)\b(?!\.)/g, '$1 $2.'],
    ],
  },
];
