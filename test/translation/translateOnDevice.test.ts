import { parseBlocks } from '../../src/articles/parseBlocks';
import { serializeBlocks } from '../../src/articles/serializeBlocks';
import { translateDocument } from '../../src/translation/translateDocument';
import { translateOnDevice } from '../../src/translation/translateOnDevice';
import { createFakeTranslator } from '../fakes/createFakeTranslator';
import { narrateHtml } from '../narration/narrationFixture';

const LINK_TAG = '<a href="https://harbor.test/">';
const FRAGMENT_TRANSLATIONS = {
  'Wir haben': 'We have',
  'den Plan': 'The plan',
  'gelesen.': 'read.',
};

async function translateSentence(wholeTranslation: string, objectHtml = `${LINK_TAG}den Plan</a>`) {
  const translator = createFakeTranslator({
    ...FRAGMENT_TRANSLATIONS,
    'Wir haben den Plan gelesen.': wholeTranslation,
  });
  const original = {
    title: 'Plan',
    blocks: parseBlocks(`Wir haben ${objectHtml} gelesen.`),
  };
  const { blocks } = await translateDocument(original, (texts) =>
    translateOnDevice(translator, texts, { source: 'de', target: 'en' }),
  );
  return parseBlocks(serializeBlocks(blocks));
}

test('moves a link with its words', async () => {
  const blocks = await translateSentence('We have read the plan.');

  expect(blocks).toEqual(parseBlocks(`We have read ${LINK_TAG}the plan</a>.`));
});

test.each(['We have read it.', 'The plan? We have read the plan.'])(
  'keeps the word order of %j, which has no unique match for the link',
  async (wholeTranslation) => {
    const blocks = await translateSentence(wholeTranslation);

    expect(blocks).toEqual(parseBlocks(`${wholeTranslation} ${LINK_TAG}<sup>[1]</sup></a>`));
  },
);

test('the voice omits the mark of an unmatched link', async () => {
  const blocks = await translateSentence('We have read it.');

  expect(narrateHtml(serializeBlocks(blocks)).utterances.at(-1)?.text).toBe('We have read it.');
});

test('drops an emphasis whose words the translation lacks', async () => {
  const blocks = await translateSentence('We have read it.', '<em>den Plan</em>');

  expect(blocks).toEqual(parseBlocks('We have read it.'));
});

test('joins the fragments when the translation alters code', async () => {
  const blocks = await translateSentence('We have read file.txt.', '<code>datei.txt</code>');

  expect(blocks).toEqual(parseBlocks('We have <code>datei.txt</code> read.'));
});
