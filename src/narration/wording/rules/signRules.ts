import { type PhraseLanguage } from '../../phrases/buildPhrase';
import type { Rule, RuleMatch, RuleSet } from '../applyRules';
import { getSymbolName, GREEK_LETTER_NAMES, LINKING_WORDS } from '../vocabulary/signWords';

/** A symbol that the sentence is about, in quotation marks or after an article: "the * key". */
const NAMED_SYMBOL_PATTERN =
  /(?<=(?:^| )["“„‘'(])[*|_~^<>←-↓]{1,2}(?=["”“’')])|(?<=\b(?:an?|or|[Pp]ress|[Tt]he|[Uu]se|with|SELECT) )[*|_~^←-↓](?=[ ,.)](?!\w\b|[$£€\d]))/g;
/** An arrow between words, unless it points at a link. */
const STEP_SEPARATOR_PATTERN =
  /(?<=[\w)"”]) (?:[→⟶⇒➔➜›]|[-=]{0,2}>) (?=["“]?[A-Za-zÀ-ž]{2})(?![\w-]+\.[a-z])/g;
/** A second arrow, or a word that introduces a path through menus. */
const STEP_CONTEXT_PATTERN =
  /[→⟶⇒➔➜›>]|\b(?:choose|click|go to|menu|navigate|open|select|settings|tap|un[dt]er|einstellungen)\b/i;

/** A plus sign between two words, outside an equation and a keyboard shortcut: "rope + oars". */
const CONJUNCTION_PLUS_PATTERN =
  / \+ (?<=[A-Za-zß-ž]{3} \+ )(?<!(?:Alt|Command|Control|Option|Shift|Strg|Win(?:dows)?|equals .{1,80}) \+ )(?=[A-Za-zÀ-ž]{2})(?!.{1,80} equals )/g;

function readGreekLetter({ text, before, after }: RuleMatch): string | null {
  const name = GREEK_LETTER_NAMES[text];
  if (!name) return null;
  return `${/\w$/.test(before) ? ' ' : ''}${name}${/^\w/.test(after) ? ' ' : ''}`;
}

/** Writes out the signs that some engines skip and others name by their shape. */
export function buildSignRules(language: PhraseLanguage): RuleSet[] {
  function buildRule(pattern: RegExp, meaning: keyof typeof LINKING_WORDS): Rule {
    const words = ` ${LINKING_WORDS[meaning][language]}`;
    // Closing punctuation and the rest of a compound stay attached.
    return [
      pattern,
      ({ after }) => (/^["”“’:;!?]+(?:\W|$)|^-[A-Za-z]/.test(after) ? words : `${words} `),
    ];
  }

  function readSymbolNames({ text }: RuleMatch): string {
    return [...text].map((symbol) => getSymbolName(symbol, language) ?? symbol).join(' ');
  }

  /** A single arrow can mean "becomes", "implies" or "see", so it is a pause. A single ">" compares. */
  function readStepSeparator({ text, before, after }: RuleMatch): string | null {
    if (STEP_CONTEXT_PATTERN.test(`${before} ${after}`)) {
      return `, ${LINKING_WORDS.then[language]} `;
    }
    return text === ' > ' ? null : ' – ';
  }

  return [
    {
      trigger: /[*|_~^<>←-↓⟶⇒➔➜›]/,
      rules: [
        [NAMED_SYMBOL_PATTERN, readSymbolNames],
        // "*.log".
        [/ \*(?=\.[a-z])/g, ` ${getSymbolName('*', language)} `],
        // "5 → 8" and "Ayr→Troon".
        buildRule(/(?<=\d%?) ?(?:→|->) ?(?=[$£€]?\d)|(?<=\w)→(?=\w)/g, 'to'),
        [STEP_SEPARATOR_PATTERN, readStepSeparator],
        buildRule(/ <= |<=(?= ?[$£€]?\d)/g, 'atMost'),
        buildRule(/ >= |>=(?= ?[$£€]?\d)/g, 'atLeast'),
        // "20 ~ 25" is a range, and "~20" an estimate.
        buildRule(/(?<=\d)(?:~| ~ )(?=\d)/g, 'to'),
        buildRule(/(?<![^\s(])~ ?(?=[$£€]?\d)/g, 'about'),
        // "<5", "p<.05" and "a < b". A ">" at the start of a line quotes it.
        buildRule(/(?<![^\s(a-zA-Z])< ?(?=[$£€]?\.?\d)|(?<=[\w)] )<(?= \w)/g, 'lessThan'),
        buildRule(
          /(?!^> )(?<=(?:^|[\s(])[A-Za-z]{0,4})> ?(?=[$£€]?\.?\d)|(?<=[\w)] )>(?= [A-Za-z]\b)/g,
          'moreThan',
        ),
        // "2*3" and "width * height". Before a capital, an asterisk separates items.
        buildRule(/(?<=\d)\*(?=\d)|(?<=[\w)]) \* (?=[a-z\d(])/g, 'times'),
      ],
    },
    {
      trigger: /[Α-ω±×÷¬·↔\u2200-\u22ff⩽⩾]/,
      rules: [
        [/(?<![Ά-ώ])[Α-ω](?![Ά-ώ])/g, readGreekLetter],
        buildRule(/±/g, 'plusOrMinus'),
        buildRule(/[≤⩽≦]/g, 'atMost'),
        buildRule(/[≥⩾≧]/g, 'atLeast'),
        buildRule(/≠/g, 'differsFrom'),
        buildRule(/[≈≃]|∼(?=\d)/g, 'about'),
        // Outside an equation, a middle dot separates items.
        buildRule(/×|·(?<==.{1,60})/g, 'times'),
        buildRule(/÷/g, 'dividedBy'),
        buildRule(/(?<![\wÀ-ž])¬(?= ?[A-Za-z(])/g, 'not'),
        buildRule(/∨/g, 'or'),
        buildRule(/∧|(?<=\w ?)↔(?= ?\w)/g, 'and'),
      ],
    },
    {
      trigger: /[#№°º§]/,
      rules: [
        // A programming language and a musical note keep their English names.
        [/\b([ACDFG])#(?![\w#])/g, '$1 sharp'],
        // "#1", "the # of" and "n° 3".
        buildRule(/(?<!&)# ?(?=\d+\b)|(?<= )#(?=:| of )|№|\b[nN]\.?[°º] ?(?=\d)/g, 'number'),
        buildRule(/§§?/g, 'section'),
      ],
    },
    {
      trigger: /[+=]/,
      rules: [
        buildRule(/\+\/[-−]/g, 'plusOrMinus'),
        buildRule(/ != /g, 'differsFrom'),
        // An explanation: "a knot (= one mile an hour)".
        buildRule(/(?<=\()=(?= ?[\w$£€])/g, 'thatIs'),
        // One to three signs, but neither an arrow nor a row of them.
        buildRule(/(?<=[\w\s)%(!]|^(?== ))={1,3}(?![=>])(?= ?\S)/g, 'equals'),
        // A brand keeps its English name: "Marea+".
        [/\+(?<=[A-Z][a-z]{2,20}\+)(?![+\w-])/g, ' plus'],
        buildRule(CONJUNCTION_PLUS_PATTERN, 'and'),
        // "a + b", "50+" and "+3%", but neither "C++" nor the telephone prefix "+44".
        buildRule(/ \+ |(?<=[\w%])\+(?!\+)|(?<=\()\+(?= ?\w)| \+(?=[\d.,]{1,8} ?%)/g, 'plus'),
      ],
    },
    // "(x - 1)" and "k–1".
    {
      trigger: /[-–] ?\d/,
      rules: [buildRule(/[-–](?<=[ (](?:[ijknxy] |[kn]).)(?= ?\d(?![\w.,%-]\w))/g, 'minus')],
    },
    { trigger: /&/, rules: [buildRule(/ &&? /g, 'and')] },
    {
      trigger: /−|[ (][–-][$£€]?\d/,
      // An en dash can also open an aside, so it needs a unit: "–4%".
      rules: [
        buildRule(
          /−|(?<=[a-z:] {1,3}|\()(?:-(?=[$£€]?\d)|–(?=[\d.,]{1,12} ?(?:%|degree|[Gg]rad)))/g,
          'minus',
        ),
      ],
    },
    {
      // A name that starts with a dot: ".NET", ".pdf".
      trigger: /(?:^|[ (])\.[a-z]/i,
      rules: [
        [/(?<=[ (])\.(?=[a-z]{2}|[A-Z]{2})|^\.(?=[A-Z]{2})/g, `${getSymbolName('.', language)} `],
      ],
    },
  ];
}
