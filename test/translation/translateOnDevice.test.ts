import { parseBlocks } from '../../src/articles/parseBlocks';
import { serializeBlocks } from '../../src/articles/serializeBlocks';
import { translateDocument } from '../../src/translation/translateDocument';
import { translateOnDevice } from '../../src/translation/translateOnDevice';
import { createFakeTranslator } from '../fakes/createFakeTranslator';

const LINK_TAG = '<a href="https://harbor.test/">';
const FRAGMENT_TRANSLATIONS = {
  'Wir haben': 'We have',
  'den Plan': 'The plan',
  'gelesen.': 'read.',
};

async function translateSentence(wholeTranslation: string) {
  const translator = createFakeTranslator({
    ...FRAGMENT_TRANSLATIONS,
    'Wir haben den Plan gelesen.': wholeTranslation,
  });
  const original = {
    title: 'Plan',
    blocks: parseBlocks(`Wir haben ${LINK_TAG}den Plan</a> gelesen.`),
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
  'joins the fragments when %j has no unique match for the link',
  async (wholeTranslation) => {
    const blocks = await translateSentence(wholeTranslation);

    expect(blocks).toEqual(parseBlocks(`We have ${LINK_TAG}The plan</a> read.`));
  },
);
