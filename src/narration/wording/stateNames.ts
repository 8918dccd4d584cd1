import { escapeRegExp } from 'es-toolkit/string';

/** The abbreviations of US states in news copy, which a voice reads as words. */
// prettier-ignore
const STATE_NAMES: Record<string, string> = {
  Ala: 'Alabama', Ariz: 'Arizona', Ark: 'Arkansas', Calif: 'California', Colo: 'Colorado',
  Conn: 'Connecticut', Del: 'Delaware', Fla: 'Florida', Ga: 'Georgia', Ill: 'Illinois',
  Ind: 'Indiana', Kan: 'Kansas', Ky: 'Kentucky', La: 'Louisiana', Md: 'Maryland',
  Mass: 'Massachusetts', Mich: 'Michigan', Minn: 'Minnesota', Miss: 'Mississippi', Mo: 'Missouri',
  Mont: 'Montana', Neb: 'Nebraska', Nev: 'Nevada', 'N.C': 'North Carolina', 'N.D': 'North Dakota',
  'N.H': 'New Hampshire', 'N.J': 'New Jersey', 'N.M': 'New Mexico', 'N.Y': 'New York',
  Okla: 'Oklahoma', Ore: 'Oregon', Pa: 'Pennsylvania', 'R.I': 'Rhode Island',
  'S.C': 'South Carolina', 'S.D': 'South Dakota', Tenn: 'Tennessee', Va: 'Virginia', Vt: 'Vermont',
  Wash: 'Washington', 'W.Va': 'West Virginia', Wis: 'Wisconsin', Wyo: 'Wyoming',
};

/** After a town that does not start its sentence, as "Thanks" does in "Thanks, Pa.", or a party. */
const STATE_PATTERN = new RegExp(
  `(, (?<= [A-Z][a-z]+, )|-(?<=\\b[DR]-))(${Object.keys(STATE_NAMES).map(escapeRegExp).join('|')})\\.`,
  'g',
);
const PARTY_PATTERN = /(, |\()([DR])-(?=[A-Z][a-z]+(?: [A-Z][a-z]+)?[,.)])(?!Day)/g;

export function getStateName(abbreviation: string): string | undefined {
  return STATE_NAMES[abbreviation.replace(/\.$/, '')];
}

/** Writes out "in Dayton, Tenn." and "D-Calif.". */
export function expandStateNames(sentence: string): string {
  return sentence
    .replace(STATE_PATTERN, (match, prefix: string, state: string, offset: number) => {
      const endsSentence = offset + match.length === sentence.length;
      return `${prefix}${getStateName(state)}${endsSentence ? '.' : ''}`;
    })
    .replace(PARTY_PATTERN, (_, prefix: string, party: string) => {
      return `${prefix}${party === 'D' ? 'Democrat' : 'Republican'} of `;
    });
}
