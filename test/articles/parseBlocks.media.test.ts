import { parseBlocks } from '../../src/articles/parseBlocks';

const BASE_URL = 'https://harbor.test/';

test.each([
  [
    'a captioned photo',
    '<figure><img src="a.jpg" data-image-id="a1" width="800" height="600"><figcaption>At <b>dawn</b></figcaption></figure>',
    {
      type: 'image',
      image: { url: `${BASE_URL}a.jpg`, imageId: 'a1', width: 800, caption: { text: 'At dawn' } },
    },
  ],
  [
    'a lazy-loaded image and its noscript copy',
    '<img src="data:," data-src="a.jpg"><noscript><img src="a.jpg"></noscript>',
    { type: 'image', image: { url: `${BASE_URL}a.jpg` } },
  ],
  [
    'a gallery',
    '<figure><figure><img src="a.jpg"><figcaption>A</figcaption></figure><img src="b.jpg"><figcaption>Both</figcaption></figure>',
    { type: 'gallery', images: [{ caption: { text: 'A' } }, {}], caption: { text: 'Both' } },
  ],
  [
    'an extracted embed',
    '<figure data-block="embed" data-url="https://x.com/a/status/1"><blockquote><p>Hello</p><p>Ada</p></blockquote></figure>',
    { type: 'media', kind: 'embed', url: 'https://x.com/a/status/1', post: { text: 'Hello\nAda' } },
  ],
  [
    'a post as its platform embeds it',
    '<blockquote class="twitter-tweet">Hello <a href="https://x.com/a/status/1">May 1</a></blockquote>',
    { type: 'media', kind: 'embed', url: 'https://x.com/a/status/1' },
  ],
  [
    'a frame',
    '<iframe src="//player.test/1"></iframe>',
    { type: 'media', kind: 'embed', url: 'https://player.test/1' },
  ],
  [
    'a captioned video',
    '<figure><video poster="p.jpg"><source src="v.mp4"></video><figcaption>On deck</figcaption></figure>',
    {
      kind: 'video',
      url: `${BASE_URL}v.mp4`,
      posterUrl: `${BASE_URL}p.jpg`,
      caption: { text: 'On deck' },
    },
  ],
  [
    'a product card',
    '<section data-block="product"><h3>Pillow</h3><p data-field="price">€24</p><p><a href="/buy">Buy</a></p></section>',
    { type: 'product', name: 'Pillow', price: '€24', url: `${BASE_URL}buy` },
  ],
  [
    'the related box',
    '<aside data-block="related" data-skip-tts><ul><li><a href="/roof">Roof restored</a></ul></aside>',
    { type: 'related', links: [{ title: 'Roof restored', url: `${BASE_URL}roof` }] },
  ],
  [
    'text that is marked as not spoken',
    '<aside data-skip-tts><p>Join <a href="/club">our club</a>.</p></aside>',
    {
      type: 'note',
      content: { text: 'Join our club.', spans: [{}, { href: `${BASE_URL}club` }, {}] },
    },
  ],
  [
    'indented code',
    '<pre><code>\n  if (a &lt; b)\n    run();\n</code></pre>',
    { type: 'code', code: '  if (a < b)\n    run();' },
  ],
])('converts %s to one block', (_condition, html, expectedBlock) => {
  expect(parseBlocks(html, BASE_URL)).toMatchObject([expectedBlock]);
});

test.each([
  ['a tracking pixel', '<img src="t.gif" width="1" height="1">'],
  ['an image with a file URL', '<img src="file:///photo.jpg">'],
  ['a frame with a script URL', '<iframe src="javascript:alert(1)"></iframe>'],
])('drops %s', (_condition, html) => {
  expect(parseBlocks(html, BASE_URL)).toEqual([]);
});

test('keeps the links and emphasis of a caption', () => {
  const html = '<figure><img src="a.jpg"><figcaption><a href="ada"><i>Ada</i></a></figure>';

  expect(parseBlocks(html, BASE_URL)).toMatchObject([
    { image: { caption: { spans: [{ marks: ['em'], href: `${BASE_URL}ada` }] } } },
  ]);
});

test('ignores alternative text that is a file name', () => {
  const blocks = parseBlocks('<img src="a.jpg" alt="IMG_0042.JPG">', BASE_URL);

  expect(blocks).toMatchObject([{ image: { alt: '' } }]);
});
