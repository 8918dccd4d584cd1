import { type ArticleImage, type Block, createPlainText, type RichText } from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';

type DocumentText = Pick<ArticleDocument, 'title' | 'blocks'>;
type TextMapper = (original: RichText) => RichText;

/**
 * Only the texts reach `translateTexts`, so no engine can reorder or corrupt a block. A text whose
 * translation is empty stays as it is.
 */
export async function translateDocument(
  document: DocumentText,
  translateTexts: (originals: RichText[]) => Promise<RichText[]>,
): Promise<DocumentText> {
  const originals: RichText[] = [];
  mapDocument(document, (original) => {
    originals.push(original);
    return original;
  });
  const translations = (await translateTexts(originals)).values();
  return mapDocument(document, (original) => {
    const translation = translations.next().value;
    return translation?.text.trim() ? translation : original;
  });
}

function mapDocument({ title, blocks }: DocumentText, mapText: TextMapper): DocumentText {
  return {
    title: mapString(title, mapText),
    blocks: blocks.map((block) => mapBlock(block, mapText)),
  };
}

/** Text without a letter, such as an amount or an empty caption, is not mapped. */
function mapRichText<Content extends RichText>(content: Content, mapText: TextMapper): Content {
  if (!/\p{L}/u.test(content.text)) return content;
  const { text, spans } = mapText(content);
  return { ...content, text, spans };
}

function mapString(text: string, mapText: TextMapper): string {
  return mapRichText(createPlainText(text), mapText).text;
}

function mapImage(image: ArticleImage, mapText: TextMapper): ArticleImage {
  const alt = mapString(image.alt, mapText);
  return { ...image, alt, caption: mapRichText(image.caption, mapText) };
}

function mapBlock(block: Block, mapText: TextMapper): Block {
  switch (block.type) {
    case 'text':
      return mapRichText(block, mapText);
    case 'image':
      return { ...block, image: mapImage(block.image, mapText) };
    case 'gallery': {
      const images = block.images.map((image) => mapImage(image, mapText));
      return { ...block, images, caption: mapRichText(block.caption, mapText) };
    }
    case 'media': {
      const post = mapRichText(block.post, mapText);
      return { ...block, post, caption: mapRichText(block.caption, mapText) };
    }
    case 'table': {
      const rows = block.rows.map((row) => row.map((cell) => mapRichText(cell, mapText)));
      return { ...block, rows, caption: mapRichText(block.caption, mapText) };
    }
    case 'product':
      return { ...block, name: mapString(block.name, mapText) };
    case 'related': {
      const links = block.links.map((link) => ({ ...link, title: mapString(link.title, mapText) }));
      return { ...block, links };
    }
    case 'note':
      return { ...block, content: mapRichText(block.content, mapText) };
    case 'code':
    case 'divider':
      return block;
  }
}
