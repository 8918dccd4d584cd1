import { findAll } from 'domutils';
import fc from 'fast-check';
import { parseDocument } from 'htmlparser2';
import type { Block } from '../../src/articles/blocks';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { serializeBlocks } from '../../src/articles/serializeBlocks';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

// prettier-ignore
const TAG_NAMES = [
  'a', 'audio', 'b', 'blockquote', 'br', 'code', 'div', 'figcaption', 'figure', 'h1', 'iframe',
  'img', 'li', 'ol', 'p', 'pre', 'script', 'sup', 'svg', 'table', 'td', 'th', 'tr', 'ul', 'video',
];
const tagNameArbitrary = fc.constantFrom(...TAG_NAMES);
const urlArbitrary = fc.constantFrom(
  'https://harbor.test/?a=&quot;&gt;',
  ' javascript:alert(1)',
  'data:text/html,a',
);
const htmlArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ maxLength: 6 }),
      fc.constantFrom('ferry', ' \n ', '&nbsp;', '&lt;script&gt;'),
      tagNameArbitrary.map((name) => `</${name}>`),
      fc
        .tuple(tagNameArbitrary, urlArbitrary)
        .map(
          ([name, url]) =>
            `<${name} href="${url}" src="${url}" poster="${url}" alt='" onload="a' onclick="a">`,
        ),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((tokens) => tokens.join(''));

function listTextContent(blocks: Block[]) {
  return blocks.flatMap((block) =>
    block.type === 'text' ? { text: block.text, spans: block.spans } : [],
  );
}

test('the spans of a block cover its text exactly once', () => {
  const property = fc.property(htmlArbitrary, (html) => {
    for (const { text, spans } of listTextContent(parseBlocks(html))) {
      expect(spans.map((span) => text.slice(span.startOffset, span.endOffset)).join('')).toBe(text);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('text and formatting survive a round trip', () => {
  const property = fc.property(htmlArbitrary, (html) => {
    const blocks = parseBlocks(html);

    expect(listTextContent(parseBlocks(serializeBlocks(blocks)))).toEqual(listTextContent(blocks));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('no script, event handler or non-http URL reaches the output', () => {
  const property = fc.property(htmlArbitrary, (html) => {
    const output = parseDocument(serializeBlocks(parseBlocks(html)));

    for (const { name: tagName, attributes } of findAll(() => true, output.children)) {
      expect(['iframe', 'script', 'svg']).not.toContain(tagName);
      for (const { name, value } of attributes) {
        expect(name).not.toMatch(/^on/);
        if (['href', 'poster', 'src', 'data-url'].includes(name)) expect(value).toMatch(/^https:/);
      }
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  '<figure><img src="https://a.test/1" data-image-id="1"><img src="https://a.test/2"><figcaption>A & B</figcaption></figure>',
  '<figure data-block="embed" data-url="https://x.com/a/status/1"><blockquote>Hi</blockquote><figcaption>A</figcaption></figure>',
  '<video src="https://a.test/v" poster="https://a.test/p"></video>',
  '<table><caption>Fares</caption><tr><th rowspan="2">A<td><a href="https://a.test">B</a><br><i>C</i><tr><td></table>',
  '<section data-block="product"><img src="https://a.test/1"><h3>A</h3><p data-field="price">€2</p><a href="https://a.test">Buy</a></section>',
  '<aside data-block="related"><a href="https://a.test">A</a></aside>',
  '<pre>a &lt; b</pre><hr>',
  '<aside data-skip-tts><p>Write to <a href="https://a.test/">us</a>.</p><p>Soon.</p></aside>',
])('restores the blocks of %s', (html) => {
  const blocks = parseBlocks(html);

  expect(parseBlocks(serializeBlocks(blocks))).toEqual(blocks);
});

test('continues the numbering of a list that an image interrupts', () => {
  const blocks = parseBlocks('<ol><li>Mix<li>Knead<img src="https://a.test/1"><li>Bake</ol>');

  expect(parseBlocks(serializeBlocks(blocks))).toMatchObject([
    { listMarker: '1.' },
    { listMarker: '2.' },
    { type: 'image' },
    { listMarker: '3.' },
  ]);
});
