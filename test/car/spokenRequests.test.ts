import { searchSpokenRequest } from '../../src/car/searchSpokenRequest';
import { getOrCreateFolder } from '../../src/database/repositories/folderRepository';
import { createTestApp } from '../support/createTestApp';
import { insertTestFeed } from '../support/libraryFixtures';

const FEED_TITLES = [
  'Harbor Post',
  'Daily Brief',
  'Küstenblatt',
  'Coast News',
  'Coast Sport',
  'Salt & Stone',
  'Northern Ledger: business, science and weather',
  'Green Hour',
  '港湾日報',
  'Field Notes',
  'The Lantern',
  'Circuit Weekly - All content',
  'Latest Headlines',
  'Le Phare',
  'The Short Fiction Contest',
  'El Faro del Norte',
  'This Week in Fishing',
];

async function findBestMatch(query: string) {
  const { database } = await createTestApp();
  for (const title of FEED_TITLES) await insertTestFeed(database, { title });
  await insertTestFeed(database, { title: 'Slow Science', kind: 'podcast' });
  await insertTestFeed(database, { title: 'The Green Hour Podcast', kind: 'podcast' });
  await insertTestFeed(database, { title: 'Valley Courier', subscribed: false });
  await getOrCreateFolder(database, 'Science');
  await getOrCreateFolder(database, 'News');
  const [bestMatch] = await searchSpokenRequest(database, query);
  return bestMatch?.title;
}

test.each([
  ['news from Harbor Post', 'Harbor Post'],
  ['Play the latest stories from the Harbor Post on Earshot.', 'Harbor Post'],
  ['play the podcast Slow Science', 'Slow Science'],
  ['HARBOR POST', 'Harbor Post'],
  ['港湾日報', '港湾日報'],
  ['my saved stories', 'Saved'],
  ['play my playlist', 'Playlist'],
])('finds the name in "%s"', async (query, expectedTitle) => {
  expect(await findBestMatch(query)).toBe(expectedTitle);
});

test.each([
  ['harbour coast', 'Harbor Post'],
  ['harbour', 'Harbor Post'],
  ['harborpost', 'Harbor Post'],
  ['daily briefs', 'Daily Brief'],
  ['kusten blatt', 'Küstenblatt'],
  ['salt and stone', 'Salt & Stone'],
  ['slow sience', 'Slow Science'],
])('tolerates the misheard name "%s"', async (query, expectedTitle) => {
  expect(await findBestMatch(query)).toBe(expectedTitle);
});

test('matches part of a long title', async () => {
  expect(await findBestMatch('northern ledger')).toMatch(/^Northern Ledger/);
});

test('matches a name that contains the word "news"', async () => {
  expect(await findBestMatch('play Coast News')).toBe('Coast News');
});

test('prefers a whole name to part of one', async () => {
  expect(await findBestMatch('science')).toBe('Science');
});

test.each([
  ['news from Green Hour', 'Green Hour'],
  ['podcast Green Hour', 'The Green Hour Podcast'],
  ['the science podcast', 'Slow Science'],
])('prefers the kind of source that "%s" asks for', async (query, expectedTitle) => {
  expect(await findBestMatch(query)).toBe(expectedTitle);
});

test.each([
  ['play the news', 'Unread stories'],
  ['play a podcast', 'Podcasts'],
])('answers "%s" from the whole library', async (query, expectedTitle) => {
  expect(await findBestMatch(query)).toBe(expectedTitle);
});

test.each(['Daily Mail', 'Harbor Times', 'Evening Post', 'Valley Courier'])(
  'finds nothing for %s, which the user does not follow',
  async (name) => {
    expect(await findBestMatch(`news from ${name}`)).toBeUndefined();
  },
);

/** An expected title of null stands for a source that the user does not follow. */
const REQUESTS_BY_LANGUAGE = {
  English: [
    ['Can you play Field Notes', 'Field Notes'],
    ['I want to hear the Lantern', 'The Lantern'],
    ['play Lantern', 'The Lantern'],
    ['play Daily Brief with Earshot', 'Daily Brief'],
    ['hey, fire up Harbor Post for the drive', 'Harbor Post'],
    ['play Circuit Weekly', 'Circuit Weekly - All content'],
    ['play Latest Headlines', 'Latest Headlines'],
    ["today's news", 'Unread stories'],
    ['play all', 'Unread stories'],
    ['play the News folder', 'News'],
    ['play something', 'Earshot'],
    ['the headlines', 'Headlines: Unread stories'],
    ['headlines from Harbor Post', 'Headlines: Harbor Post'],
    ['the latest headlines from Field Notes', 'Headlines: Field Notes'],
    ['headlines from Latest Headlines', 'Headlines: Latest Headlines'],
    ['science headlines', 'Headlines: Science'],
    ['my saved headlines', 'Headlines: Saved'],
    ['fill my commute', 'Fill my commute'],
    ['play Daily Gazette with Earshot', null],
    ['play Science Sunday', null],
    ['play Summit News', null],
    ['play This Week in Rowing', null],
    ['play the Lantern Review', null],
    ['play the Lantern again', 'The Lantern'],
    ['play Everything in Context', null],
    ['headlines from Coast Weekly', null],
    ['the latest headlines from Summit Times', null],
    ['can you play Field Recordings', null],
  ],
  German: [
    ['Spiel Küstenblatt', 'Küstenblatt'],
    ['Lies mir bitte das Küstenblatt vor', 'Küstenblatt'],
    ['Ich würde gern Harbor Post hören', 'Harbor Post'],
    ['Spiele den Podcast Slow Science', 'Slow Science'],
    ['Nachrichten von Green Hour', 'Green Hour'],
    ['Spiele die Nachrichten', 'Unread stories'],
    ['Alles abspielen', 'Unread stories'],
    ['die Schlagzeilen', 'Headlines: Unread stories'],
    ['Schlagzeilen vom Küstenblatt', 'Headlines: Küstenblatt'],
    ['meine gespeicherten Artikel', 'Saved'],
    ['Spiel meine Wiedergabeliste ab', 'Playlist'],
    ['Spiel das Bergblatt', null],
    ['Nachrichten von der Inselzeitung', null],
    ['Schlagzeilen aus dem Talboten', null],
  ],
  French: [
    ['Joue Le Phare', 'Le Phare'],
    ['J’aimerais entendre Le Phare avec Earshot', 'Le Phare'],
    ['Lis-moi les articles du Phare', 'Le Phare'],
    ['Peux-tu lancer Field Notes', 'Field Notes'],
    ['Mets le dernier épisode de Slow Science', 'Slow Science'],
    ['les actualités d’aujourd’hui', 'Unread stories'],
    ['les gros titres', 'Headlines: Unread stories'],
    ['les titres de Harbor Post', 'Headlines: Harbor Post'],
    ['mes articles enregistrés', 'Saved'],
    ['Lance un podcast', 'Podcasts'],
    ['le dossier Science', 'Science'],
    ['Joue Le Matin', null],
    ['les titres de La Vigie', null],
    ['Je veux écouter Radio Falaise', null],
  ],
  Spanish: [
    ['Pon El Faro del Norte', 'El Faro del Norte'],
    ['Quiero escuchar El Faro', 'El Faro del Norte'],
    ['Me gustaría oír Harbor Post en Earshot', 'Harbor Post'],
    ['¿Puedes poner Circuit Weekly?', 'Circuit Weekly - All content'],
    ['Reproduce el podcast Green Hour', 'The Green Hour Podcast'],
    ['las noticias de hoy', 'Unread stories'],
    ['Reproducir todo', 'Unread stories'],
    ['Léeme los titulares', 'Headlines: Unread stories'],
    ['titulares de Field Notes', 'Headlines: Field Notes'],
    ['mi lista de reproducción', 'Playlist'],
    ['Llena mi trayecto', 'Fill my commute'],
    ['Pon El Correo del Sur', null],
    ['noticias de La Gaceta', null],
    ['titulares de Radio Puerto', null],
  ],
  'a language without a word list': [
    ['Odtwórz proszę Harbor Post', 'Harbor Post'],
    ['Включи Küstenblatt', 'Küstenblatt'],
    ['港湾日報を再生して', '港湾日報'],
    ['Spela Kvällsbladet', null],
  ],
};

describe.each(Object.entries(REQUESTS_BY_LANGUAGE))('in %s', (_language, requests) => {
  test.each(requests)('resolves "%s" to %s', async (query, expectedTitle) => {
    expect((await findBestMatch(query)) ?? null).toBe(expectedTitle);
  });
});
