import { addOmittedSentences } from '../../src/narration/addOmittedSentences';
import { narrateHtml } from './narrationFixture';

function listBodySentences(html: string) {
  return addOmittedSentences(narrateHtml(html)).utterances.slice(1);
}

test('adds an omitted paragraph between its neighbours', () => {
  expect(listBodySentences('<p>It sailed.</p><p>Advertisement</p><p>It sank.</p>')).toMatchObject([
    { text: 'It sailed.' },
    { text: 'Advertisement', blockIndex: 1, isOmitted: true },
    { text: 'It sank.' },
  ]);
});

test('adds an omitted sentence with its range', () => {
  expect(listBodySentences('<p>It sailed. All rights reserved.</p>')[1]).toMatchObject({
    text: 'All rights reserved.',
    startOffset: 11,
    endOffset: 31,
  });
});

test('adds nothing for a footnote mark', () => {
  expect(listBodySentences('<p>It sailed.<sup>1</sup> It sank.</p>')).toHaveLength(2);
});

test('adds the sentences of a caption', () => {
  const figure =
    '<figure><img src="https://harbor.test/a.jpg"><figcaption>The pier. It is new.</figcaption></figure>';

  expect(listBodySentences(`<p>It sailed.</p>${figure}`).slice(1)).toMatchObject([
    { text: 'The pier.', blockIndex: 1, isOmitted: true },
    { text: 'It is new.', blockIndex: 1, startOffset: 10 },
  ]);
});
