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

/** By postal code, for the codes that have other meanings. A city that is also a surname is left out before a degree. */
// prettier-ignore
export const LARGEST_CITIES: Record<string, string | undefined> = {
  AB: 'Calgary, Edmonton', ON: 'Hamilton, London, Mississauga, Ottawa, Toronto', QC: 'Montreal, Quebec City',
  AL: 'Birmingham, Huntsville, Mobile, Montgomery', AR: 'Bentonville, Fayetteville, Little Rock',
  CA: 'Anaheim, Berkeley, Fresno, Irvine, Long Beach, Los Angeles, Mountain View, Oakland, Palo Alto, Pasadena, Sacramento, San Diego, San Francisco, San Jose',
  CO: 'Aurora, Boulder, Colorado Springs, Denver, Fort Collins', CT: 'Bridgeport, Hartford, New Haven, Stamford', DE: 'Dover, Wilmington',
  GA: 'Athens, Atlanta, Augusta, Savannah', HI: 'Honolulu, Maui', ID: 'Boise', IN: 'Bloomington, Fort Wayne, Indianapolis, Lafayette, South Bend',
  LA: 'Baton Rouge, Lafayette, New Orleans, Shreveport', MA: 'Amherst, Boston, Cambridge, Salem, Springfield, Worcester',
  MD: 'Annapolis, Baltimore, Bethesda, College Park, Rockville, Silver Spring', ME: 'Bangor, Portland', MI: 'Ann Arbor, Detroit, Grand Rapids, Lansing',
  MS: 'Biloxi, Gulfport', MT: 'Billings, Bozeman, Missoula', ND: 'Bismarck, Fargo', NE: 'Lincoln, Omaha', OK: 'Oklahoma City, Tulsa',
  OR: 'Bend, Eugene, Portland, Salem', PA: 'Allentown, Harrisburg, Philadelphia, Pittsburgh', SC: 'Charleston, Columbia, Greenville',
  SD: 'Rapid City, Sioux Falls', TN: 'Chattanooga, Knoxville, Memphis, Nashville',
  VA: 'Alexandria, Arlington, Charlottesville, Norfolk, Reston, Richmond, Virginia Beach', WA: 'Bellevue, Redmond, Seattle, Spokane, Tacoma',
};

/** `spelling` is a state's name, postal code or abbreviation. */
export function getStateName(spelling: string): string | undefined {
  const key = spelling.replace(/\.$/, '').replace('. ', '.');
  return STATES.find((spellings) => spellings.includes(key))?.[0];
}
