import fc from 'fast-check';
import { segmentSentences } from '../../src/narration/segmentSentences';

function listSentences(text: string, language = 'en') {
  return segmentSentences(text, language).map((range) =>
    text.slice(range.startOffset, range.endOffset),
  );
}

test.each([
  ['en', ['Dr. Ames left the U.S. in May.', 'Did she return?', 'Yes!']],
  ['en', ['Fares rose 2.5 per cent.', '“It is too much.”', 'Nobody disagreed.']],
  ['en', ['They flew to Minneapolis-St. Paul on Aug. 14.', 'It snowed.']],
  ['en', ['We’re coming in!” an officer shouts.']],
  ['en', ['I kept thinking... not bad for a ferry.']],
  ['de-DE', ['Sie kommt am 3. Oktober zurück.', 'Das freut uns.']],
  ['pl', ['Ceny wzrosły o 3 proc. w marcu.', 'To mniej niż rok temu.']],
  ['pl', ['Prof. Nowak mieszka przy ul. Długiej.', 'Ma m.in. Fiata za ok. 900 zł.']],
  ['pl', ['Wrócił w 2024 r.', 'Czekał na niego J. Kowalski.']],
  ['de', ['Der Turm stammt aus dem 19. Jahrhundert.', 'Er kostete 3 Mio. Mark inkl. Steuern.']],
  ['ru', ['Музей им. А. С. Пушкина закрыт, т.е. пуст.', 'Он откроется в мае.']],
  ['sv', ['Färjan går kl. 9 till bl.a. Visby.', 'Den är full.']],
  ['en', ['1. Install ASP.NET from https://a.test/get?V=2 today.', 'It is free.']],
  ['en', ['2.1. The night ferry']],
  ['en', ['It weighs 4 lbs. 10 oz. and is in Fig. 3 now.', 'It floats.']],
  ['ja', ['電車が戻った。', '満席だった。']],
  ['en', ['“It floats,” she told me.', 'Nobody believed her.']],
  ['en', ['They sell boats in the U.S.', 'Inspired by that, the U.S. Navy bought one.']],
  ['en', ['Why the U.S. Is Building Ferries']],
  [
    'en',
    [
      'It sails at 7 p.m. New York time and at 9 a.m.',
      'Tickets are sold by Ferry Inc.',
      'Critics object.',
    ],
  ],
  ['en', ['Dr. He spoke for the crew in Ames v. The Harbor Board today.']],
  ['en', ['Best. Trip. Ever.', 'We went home.']],
  ['ta', ['"படகு வரும்!" என்று அவர் கூறினார்.', 'படகு வந்தது.']],
  ['en', ['Sailors lack vitamin C.', 'Limes help, says J. R. Ames.']],
  ['en', ['“Is it late?” I asked.', '“Is it full?” Ames said.', '“Who knows?”', 'The gate shut.']],
  ['en', ['(It was late.)', 'Passengers waited for 300 (!) Euro vouchers.']],
  ['en', ['The “Fog. We like it.” campaign is over.']],
  ['en', ['A report by E! News shows the ID. Buzz on deck.']],
  ['en', ['There is fog – lots of it! – on the coast.']],
  ['en', ['The crew uses Harbor.Chat on board.']],
  ['en', ['The first boat . . . was not good.']],
  ['en', ['It floats.', 'harbor.test has the details.']],
  ['de', ['Sie begann mit 19.', 'Mit 30 war sie Kapitänin.']],
  [
    'de',
    ['Die Fähre fährt seit 2007.', '2013 wurde sie verkauft.', 'Über den Preis schweigt man.'],
  ],
  ['de', ['Das sagte sie der F.A.Z.', 'Neben ihr stand Dr. Ames.']],
  ['de', ['Der Verein „Mehr Fähren!“ (MF) klagt gegen Linie Nord-2.', 'Anwohner auch.']],
  ['es', ['El barco navega bien.', 'Muchos lo dudaban.']],
  ['fr', ['« Il flotte. », écrit-elle.', '« Il est plein. »', 'Le port est fermé.']],
  ['el', ['Πού είναι το πλοίο;', 'Έφυγε.']],
  ['ja', ['「満席だ。」と船長は言った。']],
])('splits %s text into %j', (language, expectedSentences) => {
  expect(listSentences(expectedSentences.join(' '), language)).toEqual(expectedSentences);
});

test('splits sentences that lack the space between them', () => {
  expect(listSentences('It sailed today.Crowds came on Monday.They left.')).toEqual([
    'It sailed today.',
    'Crowds came on Monday.',
    'They left.',
  ]);
});

test('keeps sentences whole in a long paragraph', () => {
  const expectedSentences = Array.from(
    { length: 200 },
    (_, index) => `Dr. Ames saw ${index} ships.`,
  );

  expect(listSentences(expectedSentences.join(' '))).toEqual(expectedSentences);
});

describe('a sentence of more than 400 characters', () => {
  test.each([
    { name: 'a full stop inside a quotation', clause: 'We sail, at dawn. ', expectedEnd: 'dawn.' },
    { name: 'a comma', clause: 'we sail at dawn, ', expectedEnd: 'dawn,' },
    { name: 'a space', clause: 'harbor ', expectedEnd: 'harbor' },
    { name: 'an ideographic comma', clause: '船が出て、', expectedEnd: '、' },
  ])('is split at $name', ({ clause, expectedEnd }) => {
    const [firstPart] = listSentences(`“${clause.repeat(600 / clause.length)}”`);

    expect(firstPart!.length).toBeLessThanOrEqual(400);
    expect(firstPart!.slice(-expectedEnd.length)).toBe(expectedEnd);
  });

  test('is not split at a comma inside a title', () => {
    const parts = listSentences('we saw “Fog, at Dawn” at sea, '.repeat(20));

    expect(parts[0]).toMatch(/at sea,$/);
  });

  test('is not split inside a surrogate pair', () => {
    const parts = listSentences(`a${'😀'.repeat(1500)}`);

    expect(parts).toEqual([`a${'😀'.repeat(999)}`, '😀'.repeat(501)]);
  });
});

test('loses and repeats no text', () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom('. ', '? ', '。', '\n\n', ' ', '"', '(', ')', '[1]', 'Dr.', 'The', '…'),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('a'.repeat(999), '😀'.repeat(600), 'at sea, '.repeat(60)),
  );
  const textArbitrary = fc
    .array(fragmentArbitrary, { size: 'medium' })
    .map((parts) => parts.join(''));
  const languageArbitrary = fc.constantFrom('en', 'de', 'ja', 'ar', 'el', 'hy', 'xx');

  fc.assert(
    fc.property(textArbitrary, languageArbitrary, (text, language) => {
      const joinedText = listSentences(text, language).join('');

      expect(joinedText.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 20270108, numRuns: 200 },
  );
});

test('does not split a long quotation after an abbreviation', () => {
  const text = `“${'Ships sail at dawn. '.repeat(18)}Despite many U.S. promises ${'and more '.repeat(9)}we stay.”`;

  expect(listSentences(text).at(-1)).toMatch(/^Despite many U.S. promises/);
});
