import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildArticleDocument } from '../../src/articles/buildArticleDocument';
import { parseFeedText } from '../../src/articles/feedText/parseFeedText';
import { parseFeed } from '../../src/feeds/parseFeed';
import { buildArticle } from '../../src/feeds/storing/buildArticle';
import { identifyItems } from '../../src/feeds/storing/identifyItems';
import { buildNarration } from '../../src/narration/buildNarration';
import { getAgeDays } from '../../src/narration/getNarrationOptions';
import { learnSource, SAMPLE_LIMITS } from '../../src/narration/learnSource';
import { getDisplayHost } from '../../src/utils/urls';
import { formatScript } from './formatScript';
import { readCorpusLabels } from './readCorpusLabels';

const UNFETCHED_CONTENT = {
  fullHtml: null,
  translatedTitle: null,
  translatedHtml: null,
  translatedLang: null,
  translationActive: false,
};

/** Returns the script of each item of the feed at `filePath`, from the feed's own text. */
export function narrateFeed(filePath: string): string[] {
  const feed = parseFeed({
    bytes: new Uint8Array(readFileSync(filePath)),
    feedUrl: 'https://publisher.example/feed',
    charset: readCorpusLabels(filePath, path.basename(filePath)).charset,
  });
  if (feed.kind === 'podcast') return [`=== ${filePath} is a podcast, which is not narrated\n`];
  const articles = identifyItems(feed.items).map(buildArticle);
  const samples = articles.slice(0, SAMPLE_LIMITS.articleCount).map(({ title, excerptHtml }) => ({
    title,
    openingHtml: excerptHtml.slice(0, SAMPLE_LIMITS.htmlLength),
    closingHtml: excerptHtml.slice(-SAMPLE_LIMITS.htmlLength),
  }));
  const { boilerplateKeys, language } = learnSource(samples, feed.language);
  const sourceHost = feed.siteUrl ? getDisplayHost(feed.siteUrl) : '';

  return articles.map((article, index) => {
    const { title, url = null, imageUrl = null, videoOnly = false, subtitle = null } = article;
    const hasPage = url !== null && !videoOnly;
    const document = buildArticleDocument({
      title,
      url,
      imageUrl,
      videoOnly,
      isExcerpt: hasPage && !parseFeedText({ title, url, content: article }).isComplete,
      isPreview: false,
      feed: { ...feed, title: feed.title ?? sourceHost },
      content: { ...UNFETCHED_CONTENT, subtitle, excerptHtml: article.excerptHtml },
    });
    const ageDays = getAgeDays(article.publishedAt);
    const narration = buildNarration(document, language, { boilerplateKeys, sourceHost, ageDays });
    return formatScript(`${filePath} #${index + 1}`, narration);
  });
}
