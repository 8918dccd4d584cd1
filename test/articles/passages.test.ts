import { parseBlocks } from '../../src/articles/parseBlocks';
import { getPassageText } from '../../src/articles/passages';

test('joins the selected parts of paragraphs and omits code', () => {
  const blocks = parseBlocks('<p>One. Two.</p><pre>code</pre><p>Three. Four.</p>');
  const sentences = [
    { blockIndex: 0, startOffset: 5, endOffset: 9 },
    { blockIndex: 2, startOffset: 0, endOffset: 6 },
  ];

  expect(getPassageText(sentences, blocks)).toBe('Two.\n\nThree.');
});

test('returns the selected part of a caption', () => {
  const blocks = parseBlocks(
    '<figure><img src="https://harbor.test/a.jpg"><figcaption>One. Two.</figcaption></figure>',
  );

  expect(getPassageText([{ blockIndex: 0, startOffset: 5, endOffset: 9 }], blocks)).toBe('Two.');
});
