import { deriveTitle } from '../../src/feeds/storing/identifyItems';
import { buildAnnouncement } from '../../src/narration/buildAnnouncement';

const STORY = { sourceName: 'Harbor Post', title: 'Fares frozen' };

test.each([
  ['Sailing: Boats, Tides, Weather & More - The Harbor Post', '', 'The Harbor Post'],
  ['World news | The Harbor Post', 'harborpost.test', 'The Harbor Post'],
  ['Harbor Post - All content', '', 'Harbor Post'],
  ['Harbor Post RSS Feed', '', 'Harbor Post'],
  ['Harbor Post: news from the coast', '', 'Harbor Post'],
  ['Notes from a small harbor', 'harbor.test', 'Notes from a small harbor'],
  ['Harbor Post: Front Page', '', 'Harbor Post'],
  ['Stories by Ann Lee on Quill', 'quill.test', 'Ann Lee'],
  ['Posts on Harbor Notes', '', 'Harbor Notes'],
  ['Ann Lee :verified:', '', 'Ann Lee'],
  ['https://www.harborpost.test/rss.xml', '', 'harborpost.test'],
  ['Blog', 'harborpost.test', 'harborpost.test'],
  ['World News', 'harborpost.test', 'World News'],
  ['Sport - Latest - Harbor Post', 'hp.test', 'Harbor Post'],
  ['Latest Boat News -- HarborPost', 'harborpost.test', 'HarborPost'],
  ['Latest & Breaking News on Harbor Post', '', 'Harbor Post'],
  ['www.harborpost.test - TOP', '', 'harborpost.test'],
  ['.:: Harbor Post ::.', '', 'Harbor Post'],
  ['harbor!post', '', 'harbor post'],
  ['Harbor toc', 'harbor.test', 'Harbor'],
])('shortens the source %j at %j to %j', (sourceName, sourceHost, expectedName) => {
  expect(buildAnnouncement({ ...STORY, sourceName }, 'en', { sourceHost })).toBe(
    `${expectedName}. Fares frozen`,
  );
});

test('announces a shared link by the name of its site instead of its host', () => {
  const story = { ...STORY, sourceName: 'news.harborpost.test', siteName: 'The Harbor Post' };

  expect(buildAnnouncement(story, 'en')).toBe('The Harbor Post. Fares frozen');
});

test('keeps a name that the user gave', () => {
  const story = { ...STORY, sourceName: 'Harbor Post - Sport' };

  expect(buildAnnouncement(story, 'en', { isSourceRenamed: true })).toBe(
    'Harbor Post - Sport. Fares frozen',
  );
});

test.each([
  'Fares frozen | Harbor Post',
  'Harbor Post: Fares frozen',
  'Fares frozen - courier.com',
  'Fares frozen [85 comments]',
  '[OC] Fares frozen [4032x3024]',
  'Fares frozen (arXiv:2401.01234v1 [cs.CL])',
  'Fares frozen (H+)',
  'Fares frozen #ferry #boats',
  'UPDATE 2-Fares frozen',
  'Link: Fares frozen',
])('announces only the headline of the title %j', (title) => {
  expect(buildAnnouncement({ ...STORY, title }, 'en')).toBe('Harbor Post. Fares frozen');
});

test.each(['Tides explained (2019)', 'Fares frozen - for now', 'The rise of C++ (again)'])(
  'announces the whole title %j',
  (title) => {
    expect(buildAnnouncement({ ...STORY, title }, 'en')).toBe(`Harbor Post. ${title}`);
  },
);

test.each([
  [
    'Fares frozen on the night ferry, the day ferry, the ...',
    'Fares frozen on the night ferry, the day ferry',
  ],
  [
    'The night ferry has reported a sharp change of the …',
    'The night ferry has reported a sharp change',
  ],
  ['And the winner of the race is…', 'And the winner of the race is…'],
])('announces the unfinished title %j as %j', (title, expectedHeadline) => {
  expect(buildAnnouncement({ ...STORY, title }, 'en')).toBe(`Harbor Post. ${expectedHeadline}`);
});

test.each([
  ['[News][Ferry] Fares frozen', 'News, Ferry: Fares frozen'],
  ['Re: Re: Fares frozen', 'Re: Fares frozen'],
])('merges the labels of the title %j', (title, expectedHeadline) => {
  expect(buildAnnouncement({ ...STORY, title }, 'en')).toBe(`Harbor Post. ${expectedHeadline}`);
});

test('keeps a hashtag that is the subject of the title', () => {
  expect(buildAnnouncement({ ...STORY, title: 'Opinion: #Fog' }, 'en')).toContain('Fog');
});

test('announces only the source of an item with no title and no text', () => {
  expect(buildAnnouncement({ ...STORY, title: deriveTitle('') }, 'fr')).toBe('Harbor Post.');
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
