import { union, uniqBy } from 'es-toolkit/array';
import { detectLanguage } from '../articles/detectLanguage';
import type { StorySample } from '../database/repositories/articleRepository/samples';
import { convertHtmlToText } from '../utils/convertHtmlToText';
import { buildComparisonKey } from './buildComparisonKey';

/** What a source's stories have in common. */
export interface SourceProfile {
  /** The comparison keys of the paragraphs with which it opens or closes them. */
  boilerplateKeys: Set<string>;
  /** The ISO 639 code of their usual language. */
  language: string;
}

export const SAMPLE_LIMITS = { storyCount: 15, htmlLength: 5000 };

const MIN_STORY_COUNT = 3;
/** How many paragraphs at each end of a story can be boilerplate. */
const EDGE_PARAGRAPH_COUNT = 4;
/** A longer paragraph is the story itself. */
const MAX_PARAGRAPH_HTML_LENGTH = 2000;
/** From each story, so that the detector's sample covers many of them. */
const LANGUAGE_SAMPLE_LENGTH = 150;

/** An HTML parser would delay Play, because this runs on many stories at once. */
const PARAGRAPH_BOUNDARY_PATTERN =
  /<\/?(?:p|div|li|h[1-6r]|blockquote|section|footer|img|td)\b[^<>]*>|(?:<br\s?\/?>\s*){2}/i;
const UNSPOKEN_ELEMENT_PATTERN = /<(aside|figure)\b[^]*?(?:<\/\1>|$)/gi;

function listEdgeKeys(html: string, edge: 'start' | 'end'): string[] {
  const fragments = html.replace(UNSPOKEN_ELEMENT_PATTERN, '<p>').split(PARAGRAPH_BOUNDARY_PATTERN);
  const keys: string[] = [];
  for (const fragment of edge === 'start' ? fragments : fragments.reverse()) {
    if (fragment.length > MAX_PARAGRAPH_HTML_LENGTH) break;
    const key = buildComparisonKey(convertHtmlToText(fragment));
    if (key) keys.push(key);
    if (keys.length === EDGE_PARAGRAPH_COUNT) break;
  }
  return keys;
}

/** Learns from `samples` of one source. `declaredLanguage` is the one that its feed states. */
export function learnSource(
  samples: StorySample[],
  declaredLanguage: string | null,
): SourceProfile {
  // The versions of one story share their text without it being boilerplate.
  const stories = uniqBy(samples, ({ title }) => title);
  const storyCounts = new Map<string, number>();
  for (const { openingHtml, closingHtml } of stories) {
    const keys = union(listEdgeKeys(openingHtml, 'start'), listEdgeKeys(closingHtml, 'end'));
    for (const key of keys) storyCounts.set(key, (storyCounts.get(key) ?? 0) + 1);
  }
  const frequentKeys = [...storyCounts].filter(([, count]) => count >= MIN_STORY_COUNT);
  const texts = stories.map(({ title, openingHtml }) =>
    `${title}. ${convertHtmlToText(openingHtml.slice(0, 4 * LANGUAGE_SAMPLE_LENGTH))}`.slice(
      0,
      LANGUAGE_SAMPLE_LENGTH,
    ),
  );
  return {
    boilerplateKeys: new Set(frequentKeys.map(([key]) => key)),
    language: detectLanguage(texts.join(' '), declaredLanguage),
  };
}
