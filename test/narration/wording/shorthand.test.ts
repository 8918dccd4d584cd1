import { cleanSpokenText } from '../../../src/narration/wording/cleanSpokenText';

describe.each<[string, [string, string][]]>([
  [
    'an abbreviation',
    [
      ['Lt. Gov. Ada Marsh spoke.', 'Lieutenant Governor Ada Marsh spoke.'],
      ['It is the No. 1 port.', 'It is the Number 1 port.'],
      ['See Fig. 3 on pp. 4-6.', 'See Figure 3 on pages 4 to 6.'],
      ['Bring gear, e.g. rope, oars, etc.', 'Bring gear, for example rope, oars, et cetera.'],
      ['It is the world No 2 port.', 'It is the world Number 2 port.'],
      ['U.S. Sen. Ada Marsh spoke.', 'U.S. Senator Ada Marsh spoke.'],
      ['It sank, i.e. it is gone.', 'It sank, that is, it is gone.'],
      ['It sank, i.e., it is gone.', 'It sank, that is, it is gone.'],
      ['Sail vs. steam', 'Sail versus steam'],
      ['It is approx. noon.', 'It is approximately noon.'],
      ['Now $20 (reg. $35).', 'Now $20 (regularly $35).'],
      ['It is at 12 W. Quay St., by the pier.', 'It is at 12 West Quay Street, by the pier.'],
      ['15 N Quay St, Ayr', '15 North Quay Street, Ayr'],
      ['Marsh et al. agree.', 'Marsh and others agree.'],
      ['Shot in b&w.', 'Shot in black and white.'],
      ['Marsh v. Quay was heard.', 'Marsh versus Quay was heard.'],
      ['Bring your ticket(s).', 'Bring your tickets.'],
      ['Install v2.1 now.', 'Install version 2.1 now.'],
      ['Ada Marsh (R-TX) agreed.', 'Ada Marsh (Republican of Texas) agreed.'],
      ['It docked in Salem, MA.', 'It docked in Salem, Massachusetts.'],
    ],
  ],
  [
    'a sign',
    [
      ['The error is ±3%.', 'The error is plus or minus 3%.'],
      ['Fog = delay', 'Fog equals delay'],
      ['Children ≤12 ride free.', 'Children at most 12 ride free.'],
      ['Fares went 5 → 8.', 'Fares went 5 to 8.'],
      ['Open Settings > Tickets.', 'Open Settings, then Tickets.'],
      ['Grade: B+', 'Grade: B plus'],
      ['Grade: B-', 'Grade: B minus'],
      ['It is a 5* hotel.', 'It is a 5-star hotel.'],
      ['It is written in C#.', 'It is written in C sharp.'],
      ['My port is ______.', 'My port is blank.'],
      ['So a > b.', 'So a more than b.'],
      ['See § 12.', 'See section 12.'],
      ['Save a .pdf file.', 'Save a dot pdf file.'],
      ['Post with #SaveTheFerry today.', 'Post with Save The Ferry today.'],
    ],
  ],
  [
    'an address or identifier',
    [
      ['Book at ferry.com/tickets today.', 'Book at ferry.com slash tickets today.'],
      ['Book at ferry.com/en/2024/tickets today.', 'Book at ferry.com today.'],
      ['The log is here: https://ferry.test/logs/17', ''],
      ['Write to crew@ferry.test today.', 'Write to crew at ferry.test today.'],
      ['Thanks to @AdaMarsh.', 'Thanks to Ada Marsh.'],
      ['Pass --force to it.', 'Pass dash dash force to it.'],
      ['Tickets: https://bit.ly/3xYz', ''],
      ['Book at https://bit.ly/3xYz today.', 'Book at a link today.'],
      ['The oar is $20 https://bit.ly/3xYz', 'The oar is $20'],
      ['Its hash is 9f86d081884c7d659a2feaa0c55ad015.', 'Its hash is (a long identifier).'],
      ['It is proven, doi:10.1000/s01(99)0004-2.', 'It is proven.'],
      ['Coastline (CSTL +1.25%) rose.', 'Coastline rose.'],
    ],
  ],
  [
    'a formula',
    [
      ['Let $x = 5$ hold.', 'Let x equals 5 hold.'],
      ['The drag is \\(\\frac{a}{b}\\) here.', 'The drag is (a formula) here.'],
    ],
  ],
  [
    'an annotation',
    [
      ['“[T]he ferry [sic] left [Ayr].”', '“The ferry left Ayr.”'],
      ['It was the record.12', 'It was the record.'],
      ['It sank [1], [2].', 'It sank.'],
      ['Fog is common (Marsh, Quay & Ames, 2019; Pier, 2020).', 'Fog is common.'],
      ['Fog is common (Journal of Harbor Science, 2024).', 'Fog is common.'],
      ['Fog is common (Marsh et al. 2019, 2021; Quay 2020: 14).', 'Fog is common.'],
      ['It sank. [x-player video-id="a1"]', 'It sank.'],
      ['Read [the log](https://ferry.test/log) first.', 'Read the log first.'],
      ['It is f***ing late.', 'It is (expletive) late.'],
      ['We made it 🎉 The bar is open.', 'We made it. The bar is open.'],
      ['We ❤️ ferries.', 'We love ferries.'],
      ['It was [inaudible] late.', 'It was (inaudible) late.'],
    ],
  ],
  [
    'a passage in capitals',
    [
      ['PORT CLOSES AFTER FBI RAID IN THE US', 'Port Closes After FBI Raid In The US'],
      ['He wrote “IT WON’T SAIL” in red.', 'He wrote “It Won’t Sail” in red.'],
    ],
  ],
  [
    'damaged text',
    [
      ['[…] More came.', 'More came.'],
      ['Fish &amp; chips', 'Fish and chips'],
      ['It is 𝐥𝐚𝐭𝐞.', 'It is late.'],
      ['Bring rope,oars and tea.', 'Bring rope, oars and tea.'],
    ],
  ],
])('%s', (_kind, cases) => {
  test.each(cases)('turns %j into %j', (sentence, expectedText) => {
    expect(cleanSpokenText(sentence, 'en')).toBe(expectedText);
  });
});

test.each([
  'She said no.',
  'She said no. 5 people left.',
  'He quoted Ada Sen. He was right.',
  'It is a book by Ada Stålberg about 5 Marías.',
  'Harbor St. won the cup.',
  'Rd 3 starts today.',
  'It was published (April, 2024).',
  'She won one title (Euro 2016).',
  'It runs from (0, 0) to (3, 15).',
  'It has GPS, AIS, NAVTEX, GLONASS and a USB SSD.',
  'They sang Ave Maria in Port St Mary.',
  'Ada P. Marsh spoke.',
  'Ask Ada Marsh, MD, about it.',
  'Jan Marsh reads The Sun.',
  'The R&D team uses Node.js and C++.',
  'It is $5 in May and $8 in June.',
  'Ada (7) and Ben (5) waved.',
  'She won twice (Ayr, 2024) and retired.',
  'It was shown at a fair (SEA 2025).',
  'The bill (S. 1234) passed.',
  'In May, CT scans rose.',
  'There were 50 E. Coli cases.',
  'It takes O(log(n)) steps.',
  'Call sleep(5) first.',
  'Set $port and then pier$ too.',
  'I think Ayr > Troon.',
  'Ada Marsh († 1945) built it.',
  'Ada May - Monday was her last day.',
])('leaves %j as it is', (sentence) => {
  expect(cleanSpokenText(sentence, 'en')).toBe(sentence);
});

test.each([
  ['de', 'Sie kostet z. B. 3 Mio. Euro.', 'Sie kostet zum Beispiel 3 Millionen Euro.'],
  ['de', 'Sie kostet 1 Mrd. Euro.', 'Sie kostet eine Milliarde Euro.'],
  ['de', 'Sie fährt ca. 20-30 km/h.', 'Sie fährt circa 20 bis 30 Kilometer pro Stunde.'],
  ['de', 'Am 03.04.2024 stand es 2:1.', 'Am 3. April 2024 stand es 2 zu 1.'],
  ['de', 'Um 22:12 zahlen FahrerInnen 5,- €.', 'Um 22:12 zahlen Fahrer-innen 5 €.'],
  ['fr', 'Le quai n° 3 fait 2 km.', 'Le quai numéro 3 fait 2 kilomètres.'],
  [
    'es',
    'La Sra. Mar vive en EE. UU. desde mayo.',
    'La señora Mar vive en Estados Unidos desde mayo.',
  ],
  ['it', 'Servono 1-2 kg di sale.', 'Servono 1 a 2 chili di sale.'],
  ['pt', 'Custa 5 euros/mês.', 'Custa 5 euros por mês.'],
  ['de', 'Mo.–Fr. 9–17 Uhr, Hafenstr. 5', 'Montag bis Freitag 9 bis 17 Uhr, Hafenstraße 5'],
  ['fr', 'Les passager·ère·s attendent.', 'Les passagers attendent.'],
  ['pt', 'Custa R$ 2,5 bi.', 'Custa 2,5 bilhões de reais.'],
  ['de', 'Sie fährt mit 1 Mio. Gästen.', 'Sie fährt mit einer Million Gästen.'],
  ['de', 'Ada Marsch, geb. Kai, fährt.', 'Ada Marsch, geborene Kai, fährt.'],
  ['de', 'Z.B. gilt die 2G+-Regel.', 'Zum Beispiel gilt die 2G plus-Regel.'],
  ['de', '1 Pck. Zucker', '1 Päckchen Zucker'],
  ['nl', 'Hij vaart o.a. naar Texel.', 'Hij vaart onder andere naar Texel.'],
  ['pl', 'Płynie 20-30 km/h.', 'Płynie 20-30 km/h.'],
])('in %s, turns %j into %j', (language, sentence, expectedText) => {
  expect(cleanSpokenText(sentence, language)).toBe(expectedText);
});
