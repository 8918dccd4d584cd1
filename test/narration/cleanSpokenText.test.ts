import { cleanSpokenText } from '../../src/narration/wording/cleanSpokenText';

test.each([
  ['Book at https://www.ferry.test/tickets?day=2&seat=4.', 'Book at ferry.test.'],
  ['See (www.ferry.test/map) first.', 'See (ferry.test slash map) first.'],
  ['https://ferry.test/tickets', ''],
  ['We made it 🎉👩🏽‍🚀🇬🇧❤️ at last.', 'We made it at last.'],
  ['It sank.[12]', 'It sank.'],
  ['It sank.¹²', 'It sank.'],
  ['The deck is 40 m² [roughly].', 'The deck is 40 square meters roughly.'],
  ['It cost $12.9bn.', 'It cost 12.9 billion dollars.'],
  ['It won a £5m grant.', 'It won a 5 million pound grant.'],
  ['Pay is $50k-$80k.', 'Pay is 50 thousand to 80 thousand dollars.'],
  ['It raised HK$2 billion.', 'It raised 2 billion Hong Kong dollars.'],
  ['A $5 ticket is 40% off, and the mast is 9m.', 'A $5 ticket is 40% off, and the mast is 9m.'],
  ['It is $9/mo for ~20 trips.', 'It is $9 per month for about 20 trips.'],
  ['It was *very* late, and `rusty`.', 'It was very late, and rusty.'],
  ['Type sail <port>.', 'Type sail port.'],
  ['Ayr | Troon', 'Ayr, Troon'],
  ['----- Timetable -----', 'Timetable'],
  ['We made it :-)', 'We made it'],
  ['Fog is common (Marsh et al., 2019).', 'Fog is common.'],
  ['Coastline (NYSE: CSTL) rose.', 'Coastline rose.'],
  ['Ada Marsh, D-Calif., agreed.', 'Ada Marsh, Democrat of California, agreed.'],
  ['Thanks, Pa.', 'Thanks, Pa.'],
])('turns %j into %j', (sentence, expectedText) => {
  expect(cleanSpokenText(sentence, 'en')).toBe(expectedText);
});

test.each([
  ['de', 'etwa 20 Fahrten für $5m'],
  ['pl', '20 Fahrten für $5m'],
])('adds no English word in %s', (language, expectedText) => {
  expect(cleanSpokenText('~20 Fahrten für $5m', language)).toBe(expectedText);
});
