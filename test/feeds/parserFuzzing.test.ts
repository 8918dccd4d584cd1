import fc from 'fast-check';
import { parseOpml } from '../../src/feeds/parseOpml';
import { buildArticle } from '../../src/feeds/storing/buildArticle';
import { identifyItems } from '../../src/feeds/storing/identifyItems';
import { UserError } from '../../src/utils/userError';
import {
  buildArticleItem,
  buildEpisodeItem,
  buildJsonFeed,
  buildOpml,
  buildRss,
  FEED_URL,
  parseFeedDocument,
} from './feedFixtures';

const PARAMETERS = { seed: 7, numRuns: 1000 };
// prettier-ignore
const FRAGMENTS = [
  '', '<', '>', '&', '"', '</', '<![CDATA[', ']]>', '<!--', '<!DOCTYPE a [', '&#x110000;', '\0',
  '<item>', '<title>', '<outline>', '<__proto__>', 'http://[', '9'.repeat(40),
];

/** Generates copies of `text` in which a few ranges are replaced by fragments of syntax. */
function generateMutations(text: string) {
  const edit = fc.tuple(fc.nat(text.length), fc.nat(20), fc.constantFrom(...FRAGMENTS));
  return fc
    .array(fc.noBias(edit), { minLength: 1, maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (result, [index, length, fragment]) =>
          result.slice(0, index) + fragment + result.slice(index + length),
        text,
      ),
    );
}

function getUnexpectedError(operation: () => unknown) {
  try {
    operation();
    return null;
  } catch (error) {
    return error instanceof UserError ? null : error;
  }
}

function convertToArticles(text: string) {
  return identifyItems(parseFeedDocument(text).items).map(buildArticle);
}

const rssDocuments = generateMutations(
  buildRss([
    `${buildArticleItem('One')}<description>&lt;img src="/a.png"&gt;</description>`,
    `${buildEpisodeItem('Two')}<itunes:duration>41:12</itunes:duration>`,
  ]),
);
const jsonItems = fc.dictionary(
  fc.constantFrom('id', 'url', 'title', 'content_text', 'date_published', 'attachments', 'authors'),
  fc.jsonValue({ maxDepth: 2 }),
);
const jsonDocuments = fc.array(jsonItems, { maxLength: 3 }).map(buildJsonFeed);
const opmlDocuments = generateMutations(
  buildOpml(`<outline text="News"><outline text="Harbor Post" xmlUrl="${FEED_URL}"/></outline>`),
);

test.each([
  ['RSS', rssDocuments, convertToArticles],
  ['JSON Feed', jsonDocuments, convertToArticles],
  ['OPML', opmlDocuments, (text: string) => parseOpml(Buffer.from(text))],
])(
  'parses damaged %s or rejects it with a message for the user',
  (_format, documents, parseText) => {
    fc.assert(
      fc.property(documents, (text) => {
        expect(getUnexpectedError(() => parseText(text))).toBeNull();
      }),
      PARAMETERS,
    );
  },
);
