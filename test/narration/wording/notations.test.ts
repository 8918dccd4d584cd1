import { cleanSpokenText } from '../../../src/narration/wording/cleanSpokenText';

describe.each<[string, [string, string, string][]]>([
  [
    'a Roman numeral',
    [
      ['en', 'Queen Ada II met Henry VIII.', 'Queen Ada the Second met Henry the Eighth.'],
      ['en', 'Read Part IV first.', 'Read Part 4 first.'],
      ['en', 'It is a MkII hull.', 'It is a Mark 2 hull.'],
      ['de', 'König Otto III. segelt.', 'König Otto der Dritte segelt.'],
      ['de', 'Sie segelt mit König Otto III.', 'Sie segelt mit König Otto dem Dritten.'],
      ['de', 'Das ist für Katharina II. gebaut.', 'Das ist für Katharina die Zweite gebaut.'],
      ['fr', 'Il date du XIXe siècle.', 'Il date du 19e siècle.'],
      ['es', 'Es del siglo XXI.', 'Es del siglo 21.'],
    ],
  ],
  [
    'a duration',
    [
      ['en', 'She rowed it in 2:01:09.', 'She rowed it in 2 hours 1 minute 9 seconds.'],
      ['en', 'He swam it in 1:44.22.', 'He swam it in 1 minute 44.22 seconds.'],
      ['de', 'Es dauert 2:45 Stunden.', 'Es dauert 2 Stunden 45 Minuten.'],
      ['fr', `Il gagne en 3h14'47".`, 'Il gagne en 3 heures 14 minutes 47 secondes.'],
    ],
  ],
  [
    'a date',
    [
      ['en', 'It sails at 1p ET.', 'It sails at 1 p.m. Eastern Time.'],
      ['de', 'Sie fährt vom 3.5. bis 7.5. nicht.', 'Sie fährt vom 3. Mai bis 7. Mai nicht.'],
      ['pt', 'Partiu na sexta-feira (3) à noite.', 'Partiu na sexta-feira à noite.'],
      ['de', 'Von 1970 – 1973 fuhr sie.', 'Von 1970 bis 1973 fuhr sie.'],
      ['de', 'Sie fährt am Mi. 5. Nov. ab.', 'Sie fährt am Mittwoch 5. November ab.'],
    ],
  ],
  [
    'a ratio or a score',
    [
      ['en', 'It has a 16:9 screen.', 'It has a 16 by 9 screen.'],
      ['en', 'It pays 2:1 to 4:1.', 'It pays 2-to-1 to 4-to-1.'],
      ['de', 'Kiel siegt mit 24:21 (12:10).', 'Kiel siegt mit 24 zu 21 (12 zu 10).'],
      ['de', 'Es war ein 3:1-Sieg.', 'Es war ein 3-zu-1-Sieg.'],
    ],
  ],
  [
    'a quantity that describes a noun',
    [
      ['en', 'It won another $9m Navy order.', 'It won another 9 million dollar Navy order.'],
      ['en', 'It had a $9m, year-long refit.', 'It had a 9 million dollar, year-long refit.'],
      ['en', 'It is a $3+ billion trade.', 'It is a 3 billion dollar-plus trade.'],
      ['en', 'The $5m goes to ports.', 'The 5 million dollars goes to ports.'],
      ['en', 'A crate weighing 5 kg sank.', 'A crate weighing 5 kilograms sank.'],
      ['en', 'Cut a 4ft x 8ft plank.', 'Cut a 4 foot by 8 foot plank.'],
      ['en', 'It has a newly built 2 MW engine.', 'It has a newly built 2 megawatt engine.'],
    ],
  ],
  [
    'shorthand',
    [
      ['en', 'TL;DR: It sank.', 'In short: It sank.'],
      ['en', 'Here is a quick TL;DR: it sank.', 'Here is a quick summary: it sank.'],
      ['en', 'Lt Col Ada Marsh spoke.', 'Lieutenant Colonel Ada Marsh spoke.'],
      ['en', 'Mayor Ada Marsh (D) won.', 'Mayor Ada Marsh (Democrat) won.'],
      ['en', 'Vests come in XS-XL.', 'Vests come in extra small to extra large.'],
      ['en', 'Pack rope + oars.', 'Pack rope and oars.'],
      ['en', 'Press Shift + Tab.', 'Press Shift plus Tab.'],
      ['en', 'It sold for $1940787.', 'It sold for $1,940,787.'],
      ['en', 'It weighs 4 pounds (lbs).', 'It weighs 4 pounds.'],
      ['en', 'It raises TNF-α levels.', 'It raises TNF-alpha levels.'],
      ['en', 'So ¬p ∨ q holds.', 'So not p or q holds.'],
      ['en', 'Ask Ada Marsh, MS, RDN, CPT, first.', 'Ask Ada Marsh, first.'],
      ['pt', 'O Porto venceu por 2 x 1.', 'O Porto venceu por 2 a 1.'],
      ['de', 'Sie liegt am sog. Kai.', 'Sie liegt am sogenannten Kai.'],
      ['es', 'Se emite en Marea+ hoy.', 'Se emite en Marea plus hoy.'],
      ['en', 'It needs Tides 2.7.1+ now.', 'It needs Tides 2.7.1 or later now.'],
      ['de', '1 Ei(er)', '1 Ei'],
      ['de', 'Sie trägt 24 000 Gäste.', 'Sie trägt 24.000 Gäste.'],
      ['de', 'Es klappt :) Dann segeln wir.', 'Es klappt. Dann segeln wir.'],
      ['de', 'Ein Knoten (= eine Seemeile) reicht.', 'Ein Knoten (also eine Seemeile) reicht.'],
    ],
  ],
  [
    'a citation',
    [
      ['en', 'Fog is common (Tide Atlas, Ch. 2, page 10).', 'Fog is common.'],
      ['en', 'Marsh et al. (2019) agree (ibid.).', 'Marsh and others agree.'],
      ['de', 'Das gilt (LG Kiel, Urt. v. 2.3.2020, Az. 1 O 12/19).', 'Das gilt.'],
    ],
  ],
])('%s', (_kind, cases) => {
  test.each(cases)('in %s, turns %j into %j', (language, sentence, expectedText) => {
    expect(cleanSpokenText(sentence, language)).toBe(expectedText);
  });
});

test.each([
  ['en', 'I told Charles I would sail.'],
  ['en', 'James V. Marsh sails.'],
  ['en', 'The Part I Like Best'],
  ['en', 'At this Stage I was lost.'],
  ['en', 'It meets ISO 27001 controls.'],
  ['de', 'Es läuft der 20:15-Film.'],
  ['en', 'It sank at 4:05:12.'],
  ['en', 'They hired six 22.4s this year.'],
  ['en', 'It is used by 1,000s of sailors.'],
  ['en', 'She never ran beyond 50k.'],
  ['de', 'Sie nutzt Version 3.5.'],
  ['de', 'Dort war Peter S. 2019 Kapitän.'],
  ['de', 'Die Klasse 3/4 fährt mit.'],
  ['es', 'Lleva 79 000 pasajeros.'],
  ['en', 'It sank at about 9:41:07.'],
  ['de', 'Sie fährt um 18:30 h ab.'],
])('in %s, leaves %j as it is', (language, sentence) => {
  expect(cleanSpokenText(sentence, language)).toBe(sentence);
});
