import type { RuleSet } from '../applyRules';
import { NUMBER } from './grammar';

/** Moves `symbol` behind "millions", because a voice reads it with the number alone. */
function buildAmountRules(symbol: string, magnitude: string, currency: string): RuleSet {
  const pattern = new RegExp(`${symbol} ?(${NUMBER} (?:${magnitude}))(?! de ${currency})`, 'g');
  return { trigger: /\$/, rules: [[pattern, `$1 de ${currency}`]] };
}

const PORTUGUESE_MAGNITUDE = '(?:m|b|tr)ilh(?:ão|ões)';

/** The notations that are particular to French, Spanish and Portuguese, by ISO 639 code. */
export const ROMANCE_RULES: Record<string, RuleSet[] | undefined> = {
  // A word for all genders, such as "étudiant·e·s", has no spoken form of its own.
  fr: [{ trigger: /·/, rules: [[/(?<=[a-zé])·[a-zè]{1,5}?(?:·?(s))?(?![a-zè·])/g, '$1']] }],
  es: [buildAmountRules('\\bUS\\$', 'mil millones|millones|millón', 'dólares')],
  pt: [
    // Brazilian news gives the day of the month after a weekday.
    { trigger: /\(\d/, rules: [[/(?<=-feira|sábado|domingo|hoje|ontem|amanhã) \(\d\d?º?\)/g, '']] },
    buildAmountRules('\\bR\\$', PORTUGUESE_MAGNITUDE, 'reais'),
    buildAmountRules('\\bUS\\$', PORTUGUESE_MAGNITUDE, 'dólares'),
  ],
};
