import { listBodyTexts } from './narrationFixture';

test.each([
  ['LONDON (AP) — ', ['London.']],
  ['ST. JOSEPH, Mich. (AP) — ', ['St. Joseph, Michigan.']],
  ['NEW YORK, Jan 5 (Reuters) - ', ['New York.']],
  ['Berlin (dpa) - ', ['Berlin.']],
  ['(Reuters) - ', []],
  ['Jan 5 (Reuters) - ', []],
  ['BOSTON and LONDON, Jan. 5, 2025 /PRNewswire/ -- ', ['Boston and London.']],
  ['By Ann Lee DOVER (Reuters) - ', ['Dover.']],
  ['From our correspondent<br>DOVER - ', ['Dover.']],
  ['(ANSA) - ROMA, 05 GEN - ', ['Roma.']],
  ['By ANN LEE, Associated Press DOVER (AP) — ', ['Dover.']],
  ['Vigo.- ', ['Vigo.']],
  ['Kiel, (12.11.2021). ', ['Kiel.']],
  ['JAKARTA, Harbor.com - ', ['Jakarta.']],
  ['СОЧИ, 5 января. /ТАСС/. ', []],
  ['(부산=항구뉴스) 이안나 기자 = ', []],
])('reads the dateline %j as %j', (dateline, expectedTexts) => {
  expect(listBodyTexts(`<p>${dateline}Fog closed the port.</p>`)).toEqual([
    ...expectedTexts,
    'Fog closed the port.',
  ]);
});

test('omits a place that the first sentence names too', () => {
  expect(listBodyTexts('<p>DOVER (AP) — Fog closed the port of Dover.</p>')).toEqual([
    'Fog closed the port of Dover.',
  ]);
});
