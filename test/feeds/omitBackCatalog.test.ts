import { omitBackCatalog } from '../../src/feeds/storing/omitBackCatalog';

test.each([
  [
    'omits stored titles that return with new dates',
    ['Ice', 'Seeds'],
    ['Ice', 'Seeds', 'Moss'],
    ['Moss'],
  ],
  ['keeps the next issue of a bulletin', ['News'], ['News'], ['News']],
  ['keeps the next issues of two bulletins', ['AM', 'PM', 'AM', 'PM'], ['AM', 'PM'], ['AM', 'PM']],
])('%s', (_name, knownTitles, arrivedTitles, expectedTitles) => {
  const createItem = (title: string) => ({ title, publishedAt: new Date('2024-01-05') });

  const items = omitBackCatalog(arrivedTitles.map(createItem), knownTitles.map(createItem));

  expect(items.map(({ title }) => title)).toEqual(expectedTitles);
});
