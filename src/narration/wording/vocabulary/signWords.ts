import { translatePhrase, type Translations } from '../../phrases/buildPhrase';

// prettier-ignore
export const LINKING_WORDS = {
  and: { en: 'and', de: 'und', fr: 'et', es: 'y', it: 'e', pt: 'e', nl: 'en' },
  or: { en: 'or', de: 'oder', fr: 'ou', es: 'o', it: 'o', pt: 'ou', nl: 'of' },
  to: { en: 'to', de: 'bis', fr: 'à', es: 'a', it: 'a', pt: 'a', nl: 'tot' },
  between: { en: 'between', de: 'zwischen', fr: 'entre', es: 'entre', it: 'tra', pt: 'entre', nl: 'tussen' },
  per: { en: 'per', de: 'pro', fr: 'par', es: 'por', it: 'per', pt: 'por', nl: 'per' },
  by: { en: 'by', de: 'mal', fr: 'par', es: 'por', it: 'per', pt: 'por', nl: 'bij' },
  times: { en: 'times', de: 'mal', fr: 'fois', es: 'por', it: 'per', pt: 'vezes', nl: 'keer' },
  dividedBy: { en: 'divided by', de: 'geteilt durch', fr: 'divisé par', es: 'dividido por', it: 'diviso', pt: 'dividido por', nl: 'gedeeld door' },
  plus: { en: 'plus', de: 'plus', fr: 'plus', es: 'más', it: 'più', pt: 'mais', nl: 'plus' },
  minus: { en: 'minus', de: 'minus', fr: 'moins', es: 'menos', it: 'meno', pt: 'menos', nl: 'min' },
  plusOrMinus: { en: 'plus or minus', de: 'plus minus', fr: 'plus ou moins', es: 'más o menos', it: 'più o meno', pt: 'mais ou menos', nl: 'plusminus' },
  equals: { en: 'equals', de: 'gleich', fr: 'égale', es: 'igual a', it: 'uguale a', pt: 'igual a', nl: 'is' },
  differsFrom: { en: 'is not', de: 'ungleich', fr: 'différent de', es: 'distinto de', it: 'diverso da', pt: 'diferente de', nl: 'is niet' },
  about: { en: 'about', de: 'etwa', fr: 'environ', es: 'aproximadamente', it: 'circa', pt: 'cerca de', nl: 'ongeveer' },
  lessThan: { en: 'less than', de: 'weniger als', fr: 'moins de', es: 'menos de', it: 'meno di', pt: 'menos de', nl: 'minder dan' },
  moreThan: { en: 'more than', de: 'mehr als', fr: 'plus de', es: 'más de', it: 'più di', pt: 'mais de', nl: 'meer dan' },
  atMost: { en: 'at most', de: 'höchstens', fr: 'au plus', es: 'como máximo', it: 'al massimo', pt: 'no máximo', nl: 'hoogstens' },
  atLeast: { en: 'at least', de: 'mindestens', fr: 'au moins', es: 'al menos', it: 'almeno', pt: 'pelo menos', nl: 'minstens' },
  number: { en: 'number', de: 'Nummer', fr: 'numéro', es: 'número', it: 'numero', pt: 'número', nl: 'nummer' },
  section: { en: 'section', de: 'Paragraf', fr: 'paragraphe', es: 'párrafo', it: 'paragrafo', pt: 'parágrafo', nl: 'paragraaf' },
  not: { en: 'not', de: 'nicht', fr: 'non', es: 'no', it: 'non', pt: 'não', nl: 'niet' },
  thatIs: { en: 'that is,', de: 'also', fr: 'soit', es: 'es decir,', it: 'cioè', pt: 'ou seja,', nl: 'oftewel' },
  power: { en: 'to the power of', de: 'hoch', fr: 'puissance', es: 'elevado a', it: 'elevato a', pt: 'elevado a', nl: 'tot de macht' },
  then: { en: 'then', de: 'dann', fr: 'puis', es: 'luego', it: 'poi', pt: 'depois', nl: 'dan' },
} satisfies Record<string, Translations>;

/** What the voice says in mid-sentence instead of characters that a listener could not follow. */
// prettier-ignore
export const SUBSTITUTE_WORDS = {
  link: { en: 'a link', de: 'Link', fr: 'un lien', es: 'un enlace', it: 'un link', pt: 'um link', nl: 'een link' },
  email: { en: 'an email address', de: 'E-Mail-Adresse', fr: 'une adresse e-mail', es: 'una dirección de correo', it: 'un indirizzo e-mail', pt: 'um endereço de e-mail', nl: 'een e-mailadres' },
  identifier: { en: '(a long identifier)', de: '(eine lange Kennung)', fr: '(un long identifiant)', es: '(un identificador largo)', it: '(un lungo identificativo)', pt: '(um identificador longo)', nl: '(een lange code)' },
  code: { en: '(a piece of code)', de: '(ein Stück Code)', fr: '(un extrait de code)', es: '(un fragmento de código)', it: '(un frammento di codice)', pt: '(um trecho de código)', nl: '(een stukje code)' },
  formula: { en: '(a formula)', de: '(eine Formel)', fr: '(une formule)', es: '(una fórmula)', it: '(una formula)', pt: '(uma fórmula)', nl: '(een formule)' },
} satisfies Record<string, Translations>;

// prettier-ignore
const ARROW_NAMES = { en: 'arrow', de: 'Pfeil', fr: 'flèche', es: 'flecha', it: 'freccia', pt: 'seta', nl: 'pijl' };

/** How programmers name the symbols of inline code. */
// prettier-ignore
export const CODE_SYMBOL_NAMES: Record<string, Translations> = {
  '.': { en: 'dot', de: 'Punkt', fr: 'point', es: 'punto', it: 'punto', pt: 'ponto', nl: 'punt' },
  '/': { en: 'slash', de: 'Slash', fr: 'slash', es: 'barra', it: 'barra', pt: 'barra', nl: 'slash' },
  '\\': { en: 'backslash', de: 'Backslash', fr: 'antislash', es: 'barra invertida', it: 'barra rovesciata', pt: 'barra invertida', nl: 'backslash' },
  '-': { en: 'dash', de: 'Minus', fr: 'tiret', es: 'guion', it: 'trattino', pt: 'traço', nl: 'streepje' },
  '*': { en: 'star', de: 'Stern', fr: 'étoile', es: 'asterisco', it: 'asterisco', pt: 'asterisco', nl: 'sterretje' },
  '&': { en: 'ampersand', de: 'Und-Zeichen', fr: 'esperluette', es: 'ampersand', it: 'e commerciale', pt: 'e comercial', nl: 'ampersand' },
  '|': { en: 'pipe', de: 'Pipe', fr: 'barre verticale', es: 'barra vertical', it: 'barra verticale', pt: 'barra vertical', nl: 'pipe' },
  '#': { en: 'hash', de: 'Raute', fr: 'dièse', es: 'almohadilla', it: 'cancelletto', pt: 'cerquilha', nl: 'hekje' },
  $: { en: 'dollar', de: 'Dollar', fr: 'dollar', es: 'dólar', it: 'dollaro', pt: 'cifrão', nl: 'dollar' },
  '%': { en: 'percent', de: 'Prozent', fr: 'pour cent', es: 'por ciento', it: 'per cento', pt: 'por cento', nl: 'procent' },
  '@': { en: 'at', de: 'at', fr: 'arobase', es: 'arroba', it: 'chiocciola', pt: 'arroba', nl: 'apenstaartje' },
  '~': { en: 'tilde', de: 'Tilde', fr: 'tilde', es: 'virgulilla', it: 'tilde', pt: 'til', nl: 'tilde' },
  '^': { en: 'caret', de: 'Zirkumflex', fr: 'accent circonflexe', es: 'circunflejo', it: 'circonflesso', pt: 'circunflexo', nl: 'dakje' },
  '->': ARROW_NAMES, '=>': ARROW_NAMES, '=': LINKING_WORDS.equals, '+': LINKING_WORDS.plus,
  '<': LINKING_WORDS.lessThan, '>': { ...LINKING_WORDS.moreThan, en: 'greater than' },
};

/** Between operands, these are read by their meaning. */
// prettier-ignore
export const CODE_OPERATOR_NAMES: Record<string, Translations | undefined> = {
  '!': LINKING_WORDS.not, '-': LINKING_WORDS.minus, '&&': LINKING_WORDS.and, '||': LINKING_WORDS.or,
  '!=': LINKING_WORDS.differsFrom, '<=': LINKING_WORDS.atMost, '>=': LINKING_WORDS.atLeast,
};

/** These mostly structure words, so they are named only where they are operators or stand alone. */
// prettier-ignore
export const CODE_PUNCTUATION_NAMES: Record<string, Partial<Translations>> = {
  _: { en: 'underscore', de: 'Unterstrich' }, ',': { en: 'comma', de: 'Komma' },
  ':': { en: 'colon', de: 'Doppelpunkt' }, ';': { en: 'semicolon', de: 'Semikolon' },
  '?': { en: 'question mark', de: 'Fragezeichen' }, '!': { en: 'exclamation mark', de: 'Ausrufezeichen' },
  '"': { en: 'double quote', de: 'Anführungszeichen' }, "'": { en: 'apostrophe', de: 'Hochkomma' },
  '←': { en: 'left arrow', de: 'Pfeil links' }, '→': { en: 'right arrow', de: 'Pfeil rechts' },
  '↑': { en: 'up arrow', de: 'Pfeil hoch' }, '↓': { en: 'down arrow', de: 'Pfeil runter' },
  '`': { en: 'backtick', de: 'Backtick' },
  '(': { en: 'open parenthesis', de: 'Klammer auf' }, ')': { en: 'close parenthesis', de: 'Klammer zu' },
  '[': { en: 'open bracket', de: 'eckige Klammer auf' }, ']': { en: 'close bracket', de: 'eckige Klammer zu' },
  '{': { en: 'open brace', de: 'geschweifte Klammer auf' }, '}': { en: 'close brace', de: 'geschweifte Klammer zu' },
};

/** The Greek letters that science uses as symbols. The seven languages say their names alike. */
// prettier-ignore
export const GREEK_LETTER_NAMES: Record<string, string | undefined> = {
  α: 'alpha', β: 'beta', γ: 'gamma', δ: 'delta', Δ: 'delta', ε: 'epsilon', ζ: 'zeta', η: 'eta', θ: 'theta', Θ: 'theta',
  κ: 'kappa', λ: 'lambda', Λ: 'lambda', π: 'pi', ρ: 'rho', σ: 'sigma', Σ: 'sigma', τ: 'tau', φ: 'phi', χ: 'chi',
  ψ: 'psi', ω: 'omega',
};

/** Returns null if `symbol` has no name in `language`. */
export function getSymbolName(symbol: string, language: string): string | null {
  return translatePhrase(
    CODE_SYMBOL_NAMES[symbol] ?? CODE_PUNCTUATION_NAMES[symbol] ?? {},
    language,
  );
}
