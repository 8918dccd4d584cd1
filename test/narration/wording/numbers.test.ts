import { cleanSpokenText } from '../../../src/narration/wording/cleanSpokenText';

describe.each<[string, [string, string][]]>([
  [
    'a range',
    [
      ['It takes 20-30 minutes.', 'It takes 20 to 30 minutes.'],
      ['Fares rose between 5–7%.', 'Fares rose between 5 and 7%.'],
      ['A berth is $40-90.', 'A berth is $40 to $90.'],
      ['A berth is $40 – $90.', 'A berth is $40 to $90.'],
      ['It sailed in 1998-99.', 'It sailed in 1998 to 1999.'],
      ['It sailed in 2018/19.', 'It sailed in 2018 to 2019.'],
      ['Open Mon-Fri, 9am-5pm.', 'Open Monday to Friday, 9am to 5pm.'],
      ['It sails August 23—27.', 'It sails August 23 to 27.'],
      ['It suits ages 5-11.', 'It suits ages 5 to 11.'],
      ['Most riders are 30-39.', 'Most riders are 30 to 39.'],
      ['He lost 5-10 pounds.', 'He lost 5 to 10 pounds.'],
    ],
  ],
  [
    'a unit',
    [
      ['The pier is 2.5 km long.', 'The pier is 2.5 kilometers long.'],
      ['It is a rough 10 km (6-mile) trip.', 'It is a rough 10 kilometer (6-mile) trip.'],
      ['It takes 1h30m.', 'It takes 1 hour 30 minutes.'],
      ['It takes 35 mm film.', 'It takes 35 millimeter film.'],
      ['Add 2 c. milk.', 'Add 2 cups milk.'],
      ['It carries 1 kg.', 'It carries 1 kilogram.'],
      ['She has a 40 ft mast.', 'She has a 40 foot mast.'],
      ['The crate is 75 lbs. when full.', 'The crate is 75 pounds when full.'],
      ['Add 200g flour and 2 tbsp oil.', 'Add 200 grams flour and 2 tablespoons oil.'],
      ['Gusts hit 90km/h.', 'Gusts hit 90 kilometers per hour.'],
      ['Bake at 350°F (180C).', 'Bake at 350 degrees Fahrenheit (180 degrees Celsius).'],
      ['It fell to -4°.', 'It fell to minus 4 degrees.'],
      ['The cabin has 90 sq. ft. of floor.', 'The cabin has 90 square feet of floor.'],
      ['It dives to a depth of 30m.', 'It dives to a depth of 30 meters.'],
      ['The wall is 9m high.', 'The wall is 9 meters high.'],
    ],
  ],
  [
    'a dimension',
    [
      ['The chart is 40in x 15in.', 'The chart is 40 inches by 15 inches.'],
      ['Cut it to 8.5" × 11" at most.', 'Cut it to 8.5 inches by 11 inches at most.'],
      ['The radar shows 1280x720.', 'The radar shows 1280 by 720.'],
      ['The mate is 6\'2" tall.', 'The mate is 6 foot 2 tall.'],
      ['It has 5×10²⁰ states.', 'It has 5 times 10 to the power of 20 states.'],
      ['So 3 x 4 = 12.', 'So 3 times 4 equals 12.'],
    ],
  ],
  [
    'a fraction',
    [
      ['Add 1/2 tsp salt.', 'Add half a teaspoon salt.'],
      ['Add 1 1/2 cups of rum.', 'Add 1 and a half cups of rum.'],
      ['Add ¾ cup of rum.', 'Add three quarters of a cup of rum.'],
      ['Use a 1/4-inch bolt.', 'Use a quarter inch bolt.'],
      ['About 2/3 of us swam.', 'About two thirds of us swam.'],
      ['We rate it 4/5.', 'We rate it 4 out of 5.'],
      ['Verdict: ★★★☆☆', 'Verdict: 3 out of 5'],
      ['It runs 24x7.', 'It runs twenty-four seven.'],
      ['It runs 24/7.', 'It runs twenty-four seven.'],
    ],
  ],
  [
    'a count',
    [
      ['It is 3x faster.', 'It is 3 times faster.'],
      ['It saw a 4x increase.', 'It saw a 4-fold increase.'],
      ['It has 10k followers.', 'It has 10 thousand followers.'],
      ['It carried 1.2m passengers.', 'It carried 1.2 million passengers.'],
      ['It found 1.6M results.', 'It found 1.6 million results.'],
      ['It serves 50+ ports.', 'It serves 50 plus ports.'],
      ['It serves over 50+ ports.', 'It serves over 50 ports.'],
      ['Mix them 3:1.', 'Mix them 3 to 1.'],
      ['It has 2^16 states.', 'It has 2 to the power of 16 states.'],
    ],
  ],
  [
    'an amount',
    [
      ['It cost USD 4.5 billion.', 'It cost 4.5 billion US dollars.'],
      ['It gave $5 million to 20 ports.', 'It gave 5 million dollars to 20 ports.'],
      ['It cost $2m - 20% more.', 'It cost 2 million dollars - 20% more.'],
      ['It costs $5 to 10 million.', 'It costs 5 to 10 million dollars.'],
      ['It costs $50 dollars.', 'It costs 50 dollars.'],
      ['It won a further £2m selling oars.', 'It won a further 2 million pounds selling oars.'],
      ['It cost $795USD.', 'It cost 795 US dollars.'],
      ['The $5m refit is over.', 'The 5 million dollar refit is over.'],
      ['The $5m raised is gone.', 'The 5 million dollars raised is gone.'],
      ['It cost $30 CAD.', 'It cost 30 Canadian dollars.'],
      ['It cost Rs. 40 crore.', 'It cost 40 crore rupees.'],
      ['It cost R5 million.', 'It cost 5 million rand.'],
      ['It costs £6/$7.', 'It costs £6 or $7.'],
      ['It cost 20 EUR.', 'It cost 20 euros.'],
      ['It is $4/user/month.', 'It is $4 per user per month.'],
      ['It burns 300 liters/day.', 'It burns 300 liters per day.'],
    ],
  ],
  [
    'a date',
    [
      ['It sails on Sat., Jan. 4.', 'It sails on Saturday, January 4.'],
      ['It sails at 9 a.m. ET.', 'It sails at 9 a.m. Eastern Time.'],
      ['It sailed in FY24.', 'It sailed in fiscal year 2024.'],
      ['It sails on 4 Sept at dawn.', 'It sails on 4 September at dawn.'],
      ['It sailed on 2024-03-09.', 'It sailed on March 9, 2024.'],
      ['It sailed on 25/3/2024.', 'It sailed on March 25, 2024.'],
    ],
  ],
])('%s', (_kind, cases) => {
  test.each(cases)('turns %j into %j', (sentence, expectedText) => {
    expect(cleanSpokenText(sentence, 'en')).toBe(expectedText);
  });
});

test.each([
  'Only 5 in 10 can swim.',
  'The crew lost 1-2 at home.',
  'They won 24-17.',
  'It sank in 2019 - 45 people swam ashore.',
  'It sank in 2019—45 people swam ashore.',
  'It is “a ticket that no clerk at any of our ports may sell to anyone under 18” by law.',
  'The Gulls (7-9) had a 3-4 start.',
  'The board voted 4-5.',
  'The motion failed 198-230 on Tuesday.',
  'She entered a 50k race.',
  'Call 555-0142 or 202-555-0178.',
  'It is tracked as CVE-2024-12345.',
  'They fly the 787-9 and the 777X.',
  'Day 1 – 20 miles',
  'It films in 4K.',
  'She ran a 5k and has a 401k.',
  'It sailed in the 1990s.',
  'The Onyx 4’s hull uses x87 code.',
  'He sat in seat 23F.',
  'It sails on 3/4 at 9:30.',
  'It sailed on 3/4/2024.',
  'Read John 3:1 aloud.',
  'Wear an N95 mask.',
  'The flag is 0x20.',
  'It paid $50 to 2 million people.',
  'A 737-800 landed.',
  'She signed Senate Bill 24-205 on Monday.',
  'They trailed 0-2 early.',
  'The phase 2/3 trial ended.',
  'The ferry story (1/2)',
  'It runs on Playbox 4/5 too.',
  'Read John 1:1 aloud.',
  'She is a 10x engineer.',
  'We play Harborhammer 40K.',
  'Update to 1.0.1g now.',
  'There were 9,000 TB cases.',
  'The 5g rollout failed.',
])('leaves %j as it is', (sentence) => {
  expect(cleanSpokenText(sentence, 'en')).toBe(sentence);
});

test.each([
  ['nl', 'Texel won met 1-2 van Urk.'],
  ['es', 'Los marineros –30 en total– zarparon.'],
])('in %s, leaves %j as it is', (language, sentence) => {
  expect(cleanSpokenText(sentence, language)).toBe(sentence);
});
