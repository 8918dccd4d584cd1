import { cleanSpokenText } from '../../../src/narration/wording/cleanSpokenText';

describe.each<[string, [string, string][]]>([
  [
    'alternatives',
    [
      ['Bring oars and/or sails.', 'Bring oars and or sails.'],
      ['Ask his/her mate to lock/unlock doors.', 'Ask his or her mate to lock or unlock doors.'],
      ['Keep your hands / feet inside.', 'Keep your hands or feet inside.'],
      ['It lists to both port/starboard.', 'It lists to both port and starboard.'],
      ['Bring ropes/cables.', 'Bring ropes or cables.'],
    ],
  ],
  [
    'a compound',
    [
      ['She is a sailor/writer.', 'She is a sailor-writer.'],
      ['Mix the rum/lime sauce.', 'Mix the rum-lime sauce.'],
      ['Check its crew/guest ratio.', 'Check its crew-guest ratio.'],
      ['Run an A/B test.', 'Run an A-B test.'],
      ['Use a 50/30/20 budget.', 'Use a 50-30-20 budget.'],
    ],
  ],
  [
    'a list',
    [
      ['Stow your bags/etc here.', 'Stow your bags, et cetera here.'],
      ['It calls at Ayr/Troon/Largs.', 'It calls at Ayr, Troon, Largs.'],
      ['Load / sail / moor', 'Load, sail, moor'],
    ],
  ],
  [
    'a rate or a quotient',
    [
      ['It costs $4/bicycle.', 'It costs $4 per bicycle.'],
      ['Panels cost $0.30/W now.', 'Panels cost $0.30 per watt now.'],
      ['Oars are $35/ each.', 'Oars are $35 each.'],
      ['So speed = distance / time.', 'So speed equals distance divided by time.'],
    ],
  ],
])('%s', (_kind, cases) => {
  test.each(cases)('turns %j into %j', (sentence, expectedText) => {
    expect(cleanSpokenText(sentence, 'en')).toBe(expectedText);
  });
});

test.each([
  'Coastline/Quayside will be closed.',
  'It is sent as text/plain.',
  'It moved to encoding/tide/v2 today.',
  'It sells hull/cargo insurance.',
  'Clone the quay/tides repository.',
  'Take the length / 2.',
  'Calculate distance / time.',
])('keeps the slash of uncertain meaning in %j', (sentence) => {
  expect(cleanSpokenText(sentence, 'en')).toBe(sentence);
});

test.each([
  ['de', 'Sie kostet 4 Euro/Fahrrad.', 'Sie kostet 4 Euro pro Fahrrad.'],
  ['de', 'Sie fuhr in der Saison 2024/25.', 'Sie fuhr in der Saison 2024 bis 2025.'],
  ['fr', 'Voir la décision C-412/09.', 'Voir la décision C-412/09.'],
])('in %s, turns %j into %j', (language, sentence, expectedText) => {
  expect(cleanSpokenText(sentence, language)).toBe(expectedText);
});
