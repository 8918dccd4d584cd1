import { formatNotification } from '../../src/notifications/formatNotification';

const HARBOR_POST = { id: 1, title: 'Harbor Post' };
const FIELD_NOTES = { id: 2, title: 'Field Notes' };

test('gives only a count for a group without a feed', () => {
  const content = formatNotification([{ feed: null, articleCount: 3, headlines: [] }]);

  expect(content).toEqual({ title: '3 new stories', body: 'Tap to read or listen.' });
});

test('names and links a single feed', () => {
  const content = formatNotification([
    { feed: HARBOR_POST, articleCount: 1, headlines: ['Ferry'] },
  ]);

  expect(content).toEqual({ title: '1 new story from Harbor Post', body: 'Ferry', feedId: 1 });
});

test('gives each of several feeds one line', () => {
  const content = formatNotification([
    { feed: HARBOR_POST, articleCount: 2, headlines: ['Ferry', 'Trains'] },
    { feed: FIELD_NOTES, articleCount: 4, headlines: [] },
  ]);

  expect(content).toEqual({
    title: '6 new stories',
    body: 'Harbor Post: Ferry (+1)\nField Notes: 4 new stories',
  });
});

test('counts the headlines after the fifth', () => {
  const { body } = formatNotification([
    { feed: HARBOR_POST, articleCount: 7, headlines: [...'ABCDEFG'] },
  ]);

  expect(body).toBe('A\nB\nC\nD\nE\nand 2 more headlines');
});

test('explains a count that includes a muted feed', () => {
  const { body } = formatNotification([
    { feed: null, articleCount: 3, headlines: [], includesMutedFeed: true },
  ]);

  expect(body).toBe('Includes sources that you muted, because PRO has ended.');
});
