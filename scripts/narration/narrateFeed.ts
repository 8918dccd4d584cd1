import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { parseFeed } from '../../src/feeds/parseFeed';
import { buildArticle } from '../../src/feeds/storing/buildArticle';
import { identifyItems } from '../../src/feeds/storing/identifyItems';
import { buildNarration } from '../../src/narration/buildNarration';
import { getAgeDays } from '../../src/narration/getNarrationOptions';
import { learnSource, SAMPLE_LIMITS } from '../../src/narration/learnSource';
import { getDisplayHost } from '../../src/utils/urls';
import { formatScript } from './formatScript';
import { readCorpusLabels } from './readCorpusLabels';

/** Returns the script of each item of the feed at `filePath`, from the feed's own text. */
export function narrateFeed(filePath: string): string[] {
  const feed = parseFeed({
    bytes: new Uint8Array(readFileSync(filePath)),
    feedUrl: 'https://publisher.example/feed',
    charset: readCorpusLabels(filePath, path.basename(filePath)).charset,
  });
  if (feed.kind === 'podcast') return [`=== ${filePath} is a podcast, which is not narrated\n`];
  const articles = identifyItems(feed.items).map(buildArticle);
  const samples = articles.slice(0, SAMPLE_LIMITS.storyCount).map(({ title, excerptHtml }) => ({
    title,
    openingHtml: excerptHtml.slice(0, SAMPLE_LIMITS.htmlLength),
    closingHtml: excerptHtml.slice(-SAMPLE_LIMITS.htmlLength),
  }));
  const { boilerplateKeys, language } = learnSource(samples, feed.language);
  const sourceHost = feed.siteUrl ? getDisplayHost(feed.siteUrl) : '';

  return articles.map(({ title, excerptHtml, url, publishedAt }, index) => {
    const document = {
      title,
      sourceName: feed.title ?? sourceHost,
      blocks: parseBlocks(excerptHtml, url ?? feed.siteUrl),
      isExcerpt: false,
      translatedLanguage: null,
    };
    const ageDays = getAgeDays(publishedAt);
    const narration = buildNarration(document, language, { boilerplateKeys, sourceHost, ageDays });
    return formatScript(`${filePath} #${index + 1}`, narration);
  });
}
