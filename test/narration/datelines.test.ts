import { listBodyTexts } from './narrationFixture';

test.each([
  ['LONDON (AP) — ', ['London.']],
  ['ST. JOSEPH, Mich. (AP) — ', ['St. Joseph, Michigan.']],
  ['NEW YORK, Jan 5 (Reuters) - ', ['New York.']],
  ['Berlin (dpa) - ', ['Berlin.']],
  ['(Reuters) - ', []],
])('reads the dateline %j as %j', (dateline, expectedTexts) => {
  expect(listBodyTexts(`<p>${dateline}Fog closed the port.</p>`)).toEqual([
    ...expectedTexts,
    'Fog closed the port.',
  ]);
});
