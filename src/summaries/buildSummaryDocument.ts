import { createTextBlock } from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import type { Summary } from '../types';

export function buildSummaryDocument({ title, text }: Summary): ArticleDocument {
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => paragraph.trim());
  const blocks = paragraphs.filter(Boolean).map(createTextBlock);
  return { title, sourceName: 'Summary', blocks, isExcerpt: false, translatedLanguage: null };
}
