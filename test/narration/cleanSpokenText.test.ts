import { cleanSpokenText } from '../../src/narration/cleanSpokenText';

test.each([
  ['Book at https://www.ferry.test/tickets?day=2&seat=4.', 'Book at ferry.test.'],
  ['See (www.ferry.test/map) first.', 'See (ferry.test) first.'],
  ['https://ferry.test/tickets', ''],
  ['We made it 🎉👩🏽‍🚀🇬🇧❤️ at last.', 'We made it at last.'],
  ['It sank.[12]', 'It sank.'],
  ['It sank.¹²', 'It sank.'],
  ['The deck is 40 m² [roughly].', 'The deck is 40 m² [roughly].'],
])('turns %j into %j', (sentence, expectedText) => {
  expect(cleanSpokenText(sentence)).toBe(expectedText);
});
