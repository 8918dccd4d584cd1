import {
  buildArticleItem,
  buildEpisodeItem,
  buildRss,
  parseFeedDocument,
  parseRssItem,
} from './feedFixtures';

test.each([
  ['audio enclosures', [buildEpisodeItem('One')], 'podcast'],
  ['untyped audio enclosures', ['<enclosure url="/one.mp3?source=rss"/>'], 'podcast'],
  ['image enclosures', ['<enclosure url="/one.jpg" type="image/jpeg"/>'], 'rss'],
  ['occasional audio', [buildEpisodeItem('One'), buildArticleItem('Two')], 'rss'],
  ['links to videos', ['<link>https://www.youtube.com/watch?v=abc</link>'], 'channel'],
])('classifies a feed with %s', (_content, items, expectedKind) => {
  expect(parseFeedDocument(buildRss(items)).kind).toBe(expectedKind);
});

test.each([
  '3725',
  '3725.2',
  '62:05',
  '1:02:05',
  '1:2:5',
  '01:02:05.200',
  '1h 2m 5s',
  'PT1H2M5S',
  '<![CDATA[62 min 5 sec]]>',
])('reads the duration %s', (duration) => {
  const item = `${buildEpisodeItem('One')}<itunes:duration>${duration}</itunes:duration>`;

  expect(parseRssItem(item).durationSec).toBe(3725);
});

test('reads inline chapters in time order', () => {
  const item = `<psc:chapters>
      <psc:chapter start="07:30" title="Radar"/><psc:chapter start="0" title="The walk in"/>
    </psc:chapters>`;

  expect(parseRssItem(item).chapters).toEqual([
    { title: 'The walk in', startSec: 0 },
    { title: 'Radar', startSec: 450 },
  ]);
});

test('reads the URL of a chapters file', () => {
  const item = '<podcast:chapters url="/chapters.json" type="application/json+chapters"/>';

  expect(parseRssItem(item).chaptersUrl).toBe('https://harbor.test/chapters.json');
});
