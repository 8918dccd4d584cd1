import { compact, uniq, uniqBy } from 'es-toolkit/array';
import { detectLanguage } from '../articles/detectLanguage';
import type { ArticleSample } from '../database/repositories/articleRepository/samples';
import { convertHtmlToText } from '../utils/convertHtmlToText';
import { buildComparisonKey } from './buildComparisonKey';
import {
  buildCutKey,
  buildSentenceKey,
  buildTemplateKey,
  buildTitleSuffixKey,
  ROUGH_SENTENCE_PATTERN,
} from './items/boilerplateKeys';

/** What a source's articles have in common. */
export interface SourceProfile {
  /** The keys of the paragraphs, sentences, cuts and title suffixes that it adds to them. */
  boilerplateKeys: Set<string>;
  /** The ISO 639 code of their usual language. */
  language: string;
}

interface EdgeKeys {
  paragraphKeys: string[];
  sentenceKeys: string[];
}

export const SAMPLE_LIMITS = { articleCount: 15, htmlLength: 5000 };

const MIN_ARTICLE_COUNT = 3;
/** How many paragraphs at each end of an article can be boilerplate. */
const EDGE_PARAGRAPH_COUNT = 4;
/** More paragraphs count if they are short, as in a list of the publisher's addresses. */
const EDGE_TEXT_LENGTH = 500;
/** How many sentences of the outermost paragraph can be boilerplate by themselves. */
const EDGE_SENTENCE_COUNT = 3;
/** A longer paragraph is the article itself. */
const MAX_PARAGRAPH_HTML_LENGTH = 2000;
/** From each article, so that the detector's sample covers many of them. */
const LANGUAGE_SAMPLE_LENGTH = 150;

/** An HTML parser would delay Play, because this runs on many articles at once. */
const PARAGRAPH_BOUNDARY_PATTERN =
  /<\/?(?:p|div|li|h[1-6r]|blockquote|section|footer|img|td)\b[^<>]*>|(?:<br\s?\/?>\s*){2}/i;
const LINE_BREAK_PATTERN = /<br\s?\/?>/i;
const UNSPOKEN_ELEMENT_PATTERN = /<(aside|figure)\b[^]*?(?:<\/\1>|$)/gi;

/** Lists the text of the paragraphs at one end of `html`, outermost first. */
function listEdgeParagraphs(html: string, edge: 'start' | 'end'): string[] {
  const fragments = html.replace(UNSPOKEN_ELEMENT_PATTERN, '<p>').split(PARAGRAPH_BOUNDARY_PATTERN);
  const paragraphs: string[] = [];
  let totalLength = 0;
  for (const fragment of edge === 'start' ? fragments : fragments.reverse()) {
    if (fragment.length > MAX_PARAGRAPH_HTML_LENGTH) break;
    const text = fragment.split(LINE_BREAK_PATTERN).map(convertHtmlToText).join('\n').trim();
    if (text) paragraphs.push(text);
    totalLength += text.length;
    if (paragraphs.length >= EDGE_PARAGRAPH_COUNT && totalLength >= EDGE_TEXT_LENGTH) break;
  }
  return paragraphs;
}

function listEdgeKeys({ title, openingHtml, closingHtml }: ArticleSample): EdgeKeys {
  const titleKey = buildComparisonKey(title);
  const opening = listEdgeParagraphs(openingHtml, 'start');
  const closing = listEdgeParagraphs(closingHtml, 'end');
  const sentences = [
    ...(opening[0]?.match(ROUGH_SENTENCE_PATTERN)?.slice(0, EDGE_SENTENCE_COUNT) ?? []),
    ...(closing[0]?.match(ROUGH_SENTENCE_PATTERN)?.slice(-EDGE_SENTENCE_COUNT) ?? []),
  ];
  return {
    paragraphKeys: [
      ...opening.map(buildComparisonKey),
      ...closing.map((text) => buildTemplateKey(text, titleKey)),
      // A link to the rest can follow the cut.
      ...closing.slice(0, 2).map(buildCutKey),
    ],
    sentenceKeys: [...sentences.map(buildSentenceKey), buildTitleSuffixKey(title)],
  };
}

function listFrequentKeys(keysByArticle: string[][], minArticleCount: number): string[] {
  const articleCounts = new Map<string, number>();
  for (const key of keysByArticle.flatMap((keys) => uniq(compact(keys)))) {
    articleCounts.set(key, (articleCounts.get(key) ?? 0) + 1);
  }
  return [...articleCounts].flatMap(([key, count]) => (count >= minArticleCount ? key : []));
}

/** Learns from `samples` of one source. `declaredLanguage` is the one that its feed states. */
export function learnSource(
  samples: ArticleSample[],
  declaredLanguage: string | null,
): SourceProfile {
  // The versions of one article share their text without it being boilerplate.
  const articles = uniqBy(samples, ({ title }) => title);
  const edges = articles.map(listEdgeKeys);
  // A sentence recurs more easily than a paragraph in articles such as forecasts.
  const minSentenceCount = Math.max(MIN_ARTICLE_COUNT, articles.length / 2);
  const texts = articles.map(({ title, openingHtml }) =>
    `${title}. ${convertHtmlToText(openingHtml.slice(0, 4 * LANGUAGE_SAMPLE_LENGTH))}`.slice(
      0,
      LANGUAGE_SAMPLE_LENGTH,
    ),
  );
  return {
    boilerplateKeys: new Set([
      ...listFrequentKeys(
        edges.map(({ paragraphKeys }) => paragraphKeys),
        MIN_ARTICLE_COUNT,
      ),
      ...listFrequentKeys(
        edges.map(({ sentenceKeys }) => sentenceKeys),
        minSentenceCount,
      ),
    ]),
    language: detectLanguage(texts.join(' '), declaredLanguage),
  };
}
