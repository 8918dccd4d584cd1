import { listBodyTexts } from './narrationFixture';
import {
  buildLink,
  ENDING,
  listClosingTexts,
  listMiddleTexts,
  listSentences,
  OPENING,
} from './storyFixture';

function buildRoundup(buildEntry: (name: string) => string) {
  return ['Gull', 'Tern', 'Skua', 'Auk']
    .map((name) => `<h2>${name}</h2>${buildEntry(name)}`)
    .join('');
}

describe('a promotion of several sentences', () => {
  test.each([
    ['a teaser', `<p>Tired of wet feet? Every boot is rated in our ${buildLink('guide')}.</p>`],
    [
      'the question before a stock request',
      '<p>Did a friend send you this? Sign up to get it in your inbox.</p>',
    ],
    [
      'the rest of a disclosure',
      '<p><em>Boats are picked on merit. We may earn a commission from these links.</em></p>',
    ],
    [
      'a sentence between two requests',
      `<p>Download our ${buildLink('knot guide')}. Knots are hard. Check out our ${buildLink('rope list')}.</p>`,
    ],
    [
      'the links that a pointer introduces',
      `<p>Check out our other guides:</p><ul><li>${buildLink('Ayr')}</li><li>${buildLink('Troon')} too</li></ul>`,
    ],
    [
      'a box under a plain line',
      '<p>Why you can trust us</p><p>Harbor Boats has sold you tickets for years.</p>',
    ],
  ])('omits %s', (_name, html) => {
    expect(listMiddleTexts(html)).toEqual([]);
  });

  test('omits a bold heading whose text is omitted', () => {
    const html = `<p><b>Your way to sea</b></p><p>For more on sailing, see ${buildLink('our guide')}.</p><h2>Tugs</h2>`;

    expect(listMiddleTexts(html)).toEqual(['Tugs']);
  });
});

describe('the end of a story', () => {
  const appeal = '<p>Follow us on Mastodon.</p>';

  test.each([
    ['a signature', `<p>Ada</p>${appeal}`],
    ['a slogan', `<p><b>More sea, less fuss.</b></p>${appeal}`],
    ['links', `<ul><li>${buildLink('Fares')}</li><li>${buildLink('Piers')}</li></ul>${appeal}`],
    ['a note on the page', `<p>You help us with each link below.</p>${appeal}`],
    ['an address', '<p>Marsh can be reached at ada@quay.com.</p>'],
    ['a request to share', '<p>Share this chart with your friends.</p>'],
    ['a company that serves cities', '<h2>About Quay</h2><p>Quay is a smart city platform.</p>'],
    ['a prompt', '<p><b>Which crossing do you like best?</b></p>'],
    ['comments', '<h2>2 comments on “Ferry”</h2><p>I was on it.</p><p>So was I.</p>'],
  ])('omits %s', (_name, html) => {
    expect(listClosingTexts(html)).toEqual([]);
  });

  test.each([
    'Is that the port we want?',
    'The wreck lies below the pier.',
    'The mayor declined to speak to Harbor Boats.',
  ])('keeps the last words %j', (text) => {
    expect(listClosingTexts(`<p>${text}</p>${appeal}`)).toEqual([text]);
  });

  test('keeps a last sentence in italics', () => {
    const text = 'Sadly, that was only the first of many crossings to end in the same fog.';

    expect(listClosingTexts(`<p><em>${text}</em></p>`)).toEqual([text]);
  });

  test('keeps the conclusion under a slogan', () => {
    const conclusion = listSentences('Barge').slice(0, 2);
    const html = `<h2>Go to sea with Harbor Boats</h2><p>${conclusion.join(' ')}</p><p>Contact us today.</p>`;

    expect(listClosingTexts(html)).toEqual(conclusion);
  });
});

describe('a promotional section', () => {
  const pitch = 'At Harbor Boats, we help you to find a mooring.';

  test('keeps the conclusion that starts its paragraph', () => {
    const [conclusion] = listSentences('Barge');
    const html = `<h2>Ready to sail?</h2><p>${conclusion} ${pitch}</p>`;

    expect(listClosingTexts(html)).toEqual([conclusion]);
  });

  test.each(['How deep is the sound?', 'Recap'])('ends at the subheading %j', (subheading) => {
    const html = `<h2>Need a mooring?</h2><p>${pitch}</p><h3>${subheading}</h3><p>We measured nine fathoms.</p>`;

    expect(listClosingTexts(html).slice(-2)).toEqual([subheading, 'We measured nine fathoms.']);
  });
});

describe('prose around a link', () => {
  test('keeps a pointer that goes on to make a claim', () => {
    const html = `<p>You can read our ${buildLink('full review')}, but the short version is that it floats.</p>`;

    expect(listMiddleTexts(html)).toHaveLength(1);
  });

  test('keeps a pointer that is the topic of a long paragraph', () => {
    const html = `<p>See the ${buildLink('harbor log')}. ${listSentences('Barge').slice(0, 2).join(' ')}</p>`;

    expect(listMiddleTexts(html)[0]).toBe('See the harbor log.');
  });
});

describe('a roundup', () => {
  test.each([
    ['a status line', '<p>Fetching the fares…</p>'],
    ['a list of shops', '<p>Sold at</p><ul><li><a href="https://a.test">Quay Stores</a></li></ul>'],
  ])('omits %s under each entry', (_name, widget) => {
    const listEntryTexts = (ending: string) =>
      listClosingTexts(buildRoundup((name) => `<p>${name} floats.</p>${ending}`));

    expect(listEntryTexts(widget)).toEqual(listEntryTexts(''));
  });

  test('omits a button after a fact', () => {
    const html = '<p>Seats: 40 <a href="https://a.test">Buy at Quay Stores</a></p>';

    expect(listMiddleTexts(html)).toEqual(['Seats: 40']);
  });

  test('omits a link in parentheses that each entry has', () => {
    const html = buildRoundup((name) => `<p>${name} (${buildLink('Review')}) floats.</p>`);

    expect(listClosingTexts(html).at(-1)).toBe('Auk floats.');
  });

  test('keeps the labelled fact of the last entry', () => {
    const html = buildRoundup((name) => `<p>${name} floats.</p><p>Home port: Ayr</p>`);

    expect(listClosingTexts(html).at(-1)).toBe('Home port: Ayr');
  });

  test('keeps the question that each entry answers', () => {
    const question =
      'Which crossing would you recommend to somebody who has never been to sea before?';
    const html = buildRoundup((name) => `<p>${question}</p><p>${name} Point.</p>`);

    expect(listClosingTexts(html).filter((text) => text === question)).toHaveLength(4);
  });
});

test('omits a plain copy of a quotation', () => {
  const words = 'No crossing has been cancelled since the new pier was opened in the spring.';

  expect(listMiddleTexts(`<p>She said: “${words}”</p><p>${words}</p>`)).toHaveLength(1);
});

test('omits a banner in a heading with no text under it', () => {
  const banner =
    'Become a certified skipper this winter and take the helm of any boat on the sound.';

  expect(listMiddleTexts(`<h2>${banner}</h2><h2>Tugs</h2>`)).toEqual(['Tugs']);
});

test('omits a button with its label', () => {
  const html = '<p>Tickets: <a href="https://a.test">Buy at Quay Stores</a></p>';

  expect(listMiddleTexts(html)).toEqual([]);
});

test('keeps a late question that repeats the title', () => {
  const title = 'What is a cable ferry?';
  const html = `<p>${[...OPENING, ...ENDING].join('</p><p>')}</p><h2>${title}</h2><p>A boat.</p>`;

  expect(listBodyTexts(html, { title }).at(-2)).toBe(title);
});

test('omits a button in the last line of a paragraph', () => {
  const html = '<p>It floats.<br><a href="https://a.test">Buy at Quay Stores</a></p>';

  expect(listMiddleTexts(html)).toEqual(['It floats.']);
});
