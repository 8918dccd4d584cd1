import fc from 'fast-check';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { listLines } from '../../src/narration/items/segments';
import { listUnmaskedLines, maskHtml } from './itemFixture';

const BODY = 'The council voted on Tuesday to freeze the ferry fares for another year.';

test('keeps the offsets of the text that remains', () => {
  const { blocks } = maskHtml(`<p>Posted by Ann</p><p>Abstract: ${BODY}</p>`);

  expect(listLines(blocks)).toMatchObject([{ blockIndex: 1, startOffset: 10, text: BODY }]);
});

test('changes no character except to a space', () => {
  const parts = [
    BODY,
    '<p>',
    '<li>',
    '<br>',
    '…',
    '#fog',
    '0:00',
    '3 points',
    '🎉',
    'https://a.test/b',
    'Abstract:',
  ];
  const htmlArbitrary = fc.array(fc.constantFrom(...parts)).map((words) => words.join(' '));
  const property = fc.property(
    htmlArbitrary,
    fc.constantFrom('story', 'video'),
    (html, feedTextKind) => {
      const originalBlocks = parseBlocks(html);

      for (const { blockIndex, startOffset, text } of listLines(
        maskHtml(html, { feedTextKind }).blocks,
      )) {
        const original = originalBlocks[blockIndex];
        const originalText = original?.type === 'text' ? original.text.slice(startOffset) : '';

        expect(text.replace(/ /g, (_space, index: number) => originalText.charAt(index))).toBe(
          originalText.slice(0, text.length),
        );
      }
    },
  );

  fc.assert(property, { seed: 16, numRuns: 200 });
});

describe('generated text', () => {
  test.each([
    '3 posts - 2 participants',
    'Score: 152 | Comments | posted by ann',
    'Statistics: Posted by ann — Fri Jan 05, 2024 10:15 am',
    'Author(s): Ann Lee, Bob Ray',
    'Ocean Letters, Published online: 05 January 2024',
    'Journal of Tides, Volume 3, Issue 6, Page 45-52, January 2024.',
    'Full Changelog: v2.2.0...v2.3.0',
    'Discuss this article in our forums',
    'Artykuł <a href="/ferry">Ferry</a> pochodzi z serwisu <a href="/">Port</a>.',
    'You are receiving this email because you signed up.<br>1 Pier Road',
    '<a href="/ferry">Source</a>',
    'null',
    'Ferry was originally published in Harbor Notes on Quill.',
    'Shop: harbor.test/shop<br>E-mail: ann@harbor.test',
    'Pages: 1 2 3',
  ])('masks the line %s', (line) => {
    expect(listUnmaskedLines(`<p>${BODY}</p><p>${line}</p>`)).toEqual([BODY]);
  });

  test.each([
    'The post Ferry appeared first on Harbor Post.',
    '[mehr]',
    ' Leia mais (01/03/2025 - 23h00)',
    ' (1,204 words)',
    ' [via Courier]',
    ' (<a href="/boats">Boats</a>, <a href="/fares">Fares</a>)',
    ' Continue reading Ferry →',
    ' <a href="/boats">boats</a>, <a href="/fares">fares</a>',
    ' #ferry #IslandLife',
    ' .share a {<br>margin: 0; } .Foot:hover { opacity: 1; }',
  ])('masks the ending %j', (ending) => {
    expect(listUnmaskedLines(BODY + ending)).toEqual([BODY]);
  });

  test.each([
    'Posted on the door was a notice.',
    'Fares should be free. Discuss.',
    'Via Roma is shut.',
    'Abstract Expressionism came late to the islands.',
    'Ferry was first published in 1965.',
    'Website: the new one is finally live.',
    'Submitted to the council in May, the plan has few friends',
    'Thanks for reading, and remember to feed the gulls.',
    'Did he resign? "No comment."',
    'This is a post from my old blog.',
    'The study was published online in a journal.',
    'The post office is shut. It appeared on a map of 1820.',
    'We are all at #HarborFest',
    'Nobody minded. (See <a href="/map">the map</a>)',
    'Write <code>.pier { margin: 0; }</code> there.',
  ])('keeps the line %s', (line) => {
    expect(listUnmaskedLines(`<p>${BODY}</p><p>${line}</p>`)).toEqual([
      BODY,
      line.replace(/<.*?>/g, ''),
    ]);
  });

  test('keeps such a line in the text of a page', () => {
    expect(listUnmaskedLines('3 points', { feedTextKind: undefined })).toEqual(['3 points']);
  });

  test('masks a byline', () => {
    expect(listUnmaskedLines(`by Ann Lee, Bob Ray<br>${BODY}`)).toEqual([BODY]);
  });
});

describe('a cut excerpt', () => {
  test.each([' The mayor sai...', ' The mayor said […]', ' […]', ' The mayor thanked the'])(
    'loses the ending %j',
    (ending) => {
      expect(listUnmaskedLines(BODY + ending)).toEqual([BODY]);
    },
  );

  test('loses a partial first sentence', () => {
    expect(listUnmaskedLines(`... of the island. ${BODY} The mayor ...`)).toEqual([BODY]);
  });

  test('keeps a first sentence that continues the title of a whole text', () => {
    const text = `…and then it stopped. ${BODY}`;

    expect(listUnmaskedLines(text)).toEqual([text]);
  });

  test('ends its only sentence after the last whole clause', () => {
    const clause = BODY.slice(0, -1);

    expect(listUnmaskedLines(`${clause}, although the may…`)).toEqual([clause]);
  });

  test('keeps an ellipsis that ends several paragraphs', () => {
    expect(listUnmaskedLines(`<p>${BODY}</p><p>If only…</p>`)).toEqual([BODY, 'If only…']);
  });

  test('loses that sentence if the source often ends so', () => {
    const otherStories = { Storm: 'It ble… Read more', Regatta: '<p>They rac…</p><p>Source</p>' };

    expect(listUnmaskedLines(`<p>${BODY}</p><p>If only…</p>`, { otherStories })).toEqual([BODY]);
  });

  test('loses its last sentence if the source cuts at that length', () => {
    const text = `${BODY} The mayor thanked everybody on the pier`.slice(0, 100);
    const otherStories = { Storm: 'It blew'.padEnd(100, 'w'), Regatta: 'Hurra'.padEnd(100, 'a') };

    expect(listUnmaskedLines(text, { otherStories })).toEqual([BODY]);
  });

  test('keeps the ellipsis of an untitled post', () => {
    const text = `${BODY} If only…`;

    expect(listUnmaskedLines(text, { title: 'The council voted…' })).toEqual([text]);
  });
});

describe('the title', () => {
  test.each(['. ', ' - ', ' '])('is masked where %j joins it to the text', (separator) => {
    const title = 'Ferry fares will not rise';

    expect(listUnmaskedLines(title + separator + BODY, { title })).toEqual([BODY]);
  });

  test('stays in the text as the subject of the first sentence', () => {
    expect(listUnmaskedLines(BODY, { title: 'The council' })).toEqual([BODY]);
  });

  test('is empty if it was cut from the text', () => {
    expect(maskHtml(BODY, { title: 'The council voted…' }).title).toBe('');
  });

  test.each([
    ['37 – Tides explained', 'Tides explained'],
    ['1984 – a review', '1984 – a review'],
  ])('%j of an item with 37 votes becomes %j', (title, expectedTitle) => {
    expect(maskHtml('37 points, 2 comments', { title }).title).toBe(expectedTitle);
  });
});

describe('a description of a video', () => {
  const listDescription = (text: string) =>
    listUnmaskedLines(text.replaceAll('\n', '<p>'), { feedTextKind: 'video', isExcerpt: false });

  test.each([
    '\nThanks to Rope Shop for sponsoring this video!',
    '\nOur ropes are the best. Get yours at https://rope.test/boat',
    '\nWatch the whole series now!\nhttps://video.test/list',
    '\nCHAPTERS\n0:00 Intro\n1:20 Will the plank bend at all?',
    '\nEdited by Ann Lee and Bob Ray.',
    '\nSupporters:\nAnn Lee\nBob Ray',
    ' Want a mug? Visit https://shop.test 00:20 Intro 01:20 Does it float? 02:00 End',
  ])('loses %j', (ending) => {
    expect(listDescription(BODY + ending)).toEqual([BODY]);
  });

  test.each([
    'The film was directed by a former ferry captain.',
    'We tried the new chart (https://chart.test/new) on the way home.',
  ])('keeps %j', (sentence) => {
    expect(listDescription(`${BODY}\n${sentence}`)).toEqual([BODY, sentence]);
  });
});

test('masks a byline that ends an excerpt', () => {
  expect(listUnmaskedLines('<p>Fog closed the port. By Ann Lee.</p>')).toEqual([
    'Fog closed the port.',
  ]);
});

test.each(['By Ann Lee ', 'by Ann Lee | Jan 5, 2025 | News<br>'])(
  'masks the opening byline %j',
  (byline) => {
    const lines = listUnmaskedLines(`<p>${byline}The port is shut.</p>`);

    expect(lines).toEqual(['The port is shut.']);
  },
);

test('masks a sentence that was cut after an abbreviation', () => {
  const sentence = 'Fog closed the port for the third time in a week.';

  expect(listUnmaskedLines(`${sentence} It will lift, said Dr. […]`)).toEqual([sentence]);
});

test.each([
  ['a style sheet', ' .pier { color: red; } '],
  ['a shortcode', ' [gallery] '],
  ['a custom emoji', ' :ferry_wave: '],
  ['line breaks without their backslashes', 'rnrn'],
  ['the list delimiters of a preprint', 'nC_LIO_LI'],
])('masks %s between two sentences', (_name, markup) => {
  const lines = listUnmaskedLines(`<p>${BODY}${markup}The tug sank.</p>`);

  expect(lines.join(' ').replace(/ +/g, ' ')).toBe(`${BODY} The tug sank.`);
});
