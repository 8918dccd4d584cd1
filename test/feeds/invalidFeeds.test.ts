import {
  MAX_FEED_BYTES,
  MAX_FEED_ITEM_COUNT,
  MAX_FEED_TAG_COUNT,
  MAX_XML_NODE_LENGTH,
} from '../../src/feeds/limits';
import { buildJsonFeed, buildRss, parseFeedDocument } from './feedFixtures';

const RSS = buildRss(['<description>Fares are frozen.</description>']);
const EXCESS_TAGS = '<a/>'.repeat(MAX_FEED_TAG_COUNT);

function expectErrorCode(text: string, code: string) {
  expect(() => parseFeedDocument(text)).toThrow(expect.objectContaining({ code }));
}

test.each([
  ['an empty document', ''],
  ['a web page', '<!doctype html><html><title>Harbor Post</title></html>'],
  ['a web page that quotes a feed', `<!doctype html><html><textarea>${RSS}</textarea></html>`],
  ['other JSON', '{"status":"ok"}'],
  ['an unsupported encoding', RSS.replace('?>', ' encoding="ISO-2022-KR"?>\x1b$)C')],
])('rejects %s as not a feed', (_input, text) => {
  expectErrorCode(text, 'notAFeed');
});

test.each([
  ['a truncated feed', RSS.slice(0, RSS.indexOf('frozen'))],
  ['a truncated JSON Feed', buildJsonFeed([{ id: '1' }]).slice(0, -5)],
  ['deep nesting', buildRss(['<a>'.repeat(50_000)])],
])('rejects %s as malformed', (_input, text) => {
  expectErrorCode(text, 'malformed');
});

test.each([
  ['too many bytes', RSS.padEnd(MAX_FEED_BYTES + 1)],
  ['too many items', buildRss(Array(MAX_FEED_ITEM_COUNT + 1).fill('<title>A</title>'))],
  ['too many JSON items', buildJsonFeed(Array(MAX_FEED_ITEM_COUNT + 1).fill({ id: '1' }))],
  ['too many tags', buildRss([EXCESS_TAGS])],
  ['tags after a commented-out CDATA start', buildRss([`<!-- <![CDATA[ -->${EXCESS_TAGS}]]>`])],
  ['deeply nested JSON', `{"items":${'['.repeat(MAX_FEED_TAG_COUNT)}`],
  ['an oversized text node', buildRss([`<a>${'a'.repeat(MAX_XML_NODE_LENGTH)}</a>`])],
  ['an oversized tag', buildRss([`<a${' b'.repeat(MAX_XML_NODE_LENGTH)}/>`])],
])('rejects %s as too large', (_input, text) => {
  expectErrorCode(text, 'tooLarge');
});
