/** The name of each US state and of Canada's large provinces, its postal code, and its abbreviation in news copy. */
// prettier-ignore
const STATES = [
  ['Alabama', 'AL', 'Ala'], ['Alaska', 'AK'], ['Arizona', 'AZ', 'Ariz'], ['Arkansas', 'AR', 'Ark'],
  ['California', 'CA', 'Calif'], ['Colorado', 'CO', 'Colo'], ['Connecticut', 'CT', 'Conn'],
  ['Delaware', 'DE', 'Del'], ['Florida', 'FL', 'Fla'], ['Georgia', 'GA', 'Ga'], ['Hawaii', 'HI'],
  ['Idaho', 'ID'], ['Illinois', 'IL', 'Ill'], ['Indiana', 'IN', 'Ind'], ['Iowa', 'IA'],
  ['Kansas', 'KS', 'Kan'], ['Kentucky', 'KY', 'Ky'], ['Louisiana', 'LA', 'La'], ['Maine', 'ME'],
  ['Maryland', 'MD', 'Md'], ['Massachusetts', 'MA', 'Mass'], ['Michigan', 'MI', 'Mich'],
  ['Minnesota', 'MN', 'Minn'], ['Mississippi', 'MS', 'Miss'], ['Missouri', 'MO', 'Mo'],
  ['Montana', 'MT', 'Mont'], ['Nebraska', 'NE', 'Neb'], ['Nevada', 'NV', 'Nev'],
  ['New Hampshire', 'NH', 'N.H'], ['New Jersey', 'NJ', 'N.J'], ['New Mexico', 'NM', 'N.M'],
  ['New York', 'NY', 'N.Y'], ['North Carolina', 'NC', 'N.C'], ['North Dakota', 'ND', 'N.D'],
  ['Ohio', 'OH'], ['Oklahoma', 'OK', 'Okla'], ['Oregon', 'OR', 'Ore'], ['Pennsylvania', 'PA', 'Pa'],
  ['Rhode Island', 'RI', 'R.I'], ['South Carolina', 'SC', 'S.C'], ['South Dakota', 'SD', 'S.D'],
  ['Tennessee', 'TN', 'Tenn'], ['Texas', 'TX', 'Tex'], ['Utah', 'UT'], ['Vermont', 'VT', 'Vt'],
  ['Virginia', 'VA', 'Va'], ['Washington', 'WA', 'Wash'], ['West Virginia', 'WV', 'W.Va'],
  ['Wisconsin', 'WI', 'Wis'], ['Wyoming', 'WY', 'Wyo'],
  ['Alberta', 'AB', 'Alta'], ['Ontario', 'ON', 'Ont'], ['Quebec', 'QC', 'Que'],
];

/** `spelling` is a state's name, postal code or abbreviation. */
export function getStateName(spelling: string): string | undefined {
  const key = spelling.replace(/\.$/, '').replace('. ', '.');
  return STATES.find((spellings) => spellings.includes(key))?.[0];
}
