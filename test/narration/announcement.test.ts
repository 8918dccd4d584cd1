import { buildAnnouncement } from '../../src/narration/buildAnnouncement';

const STORY = { sourceName: 'Harbor Post', title: 'Fares frozen' };

test.each([
  ['Sailing: Boats, Tides, Weather & More - The Harbor Post', '', 'The Harbor Post'],
  ['World news | The Harbor Post', 'harborpost.test', 'The Harbor Post'],
  ['Harbor Post - All content', '', 'Harbor Post'],
  ['Harbor Post RSS Feed', '', 'Harbor Post'],
  ['Harbor Post: news from the coast', '', 'Harbor Post'],
  ['Notes from a small harbor', 'harbor.test', 'Notes from a small harbor'],
])('shortens the source %j at %j to %j', (sourceName, sourceHost, expectedName) => {
  expect(buildAnnouncement({ ...STORY, sourceName }, 'en', { sourceHost })).toBe(
    `${expectedName}. Fares frozen`,
  );
});

test('keeps a name that the user gave', () => {
  const story = { ...STORY, sourceName: 'Harbor Post - Sport' };

  expect(buildAnnouncement(story, 'en', { isSourceRenamed: true })).toBe(
    'Harbor Post - Sport. Fares frozen',
  );
});

test('omits the source at the end of the title', () => {
  expect(buildAnnouncement({ ...STORY, title: 'Fares frozen | Harbor Post' }, 'en')).toBe(
    'Harbor Post. Fares frozen',
  );
});

test.each([
  [2, 'en', ''],
  [2.5, 'en', '. Published 2 days ago.'],
  [22, 'en', '. Published 3 weeks ago.'],
  [100, 'de', '. Erschienen vor 3 Monaten.'],
  [800, 'fr', '. Publié il y a 2 ans.'],
  [800, 'pl', ''],
])('gives an age of %d days in %s as %j', (ageDays, language, expectedEnding) => {
  expect(buildAnnouncement(STORY, language, { ageDays })).toBe(
    `Harbor Post. Fares frozen${expectedEnding}`,
  );
});
