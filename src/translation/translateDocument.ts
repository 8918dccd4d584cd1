import { type ArticleImage, type Block, createTextBlock, type TextBlock } from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';

/** A paragraph, caption or table cell with its links and emphasis: the unit of translation. */
export type RichText = Pick<TextBlock, 'text' | 'spans'>;

type DocumentText = Pick<ArticleDocument, 'title' | 'blocks'>;
type TextMapper = (original: RichText) => RichText;

/**
 * Only the texts reach `translateTexts`, so no engine can move or damage a block. A text whose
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

function mapString(text: string, mapText: TextMapper): string {
  return text && mapText(createTextBlock(text)).text;
}

function mapBlock(block: Block, mapText: TextMapper): Block {
  const mapField = (text: string): string => mapString(text, mapText);
  const mapImage = (image: ArticleImage): ArticleImage => ({
    ...image,
    alt: mapField(image.alt),
    caption: mapField(image.caption),
  });

  switch (block.type) {
    case 'text': {
      const { text, spans } = mapText(block);
      return { ...block, text, spans };
    }
    case 'image':
      return { ...block, image: mapImage(block.image) };
    case 'gallery':
      return { ...block, images: block.images.map(mapImage) };
    case 'media':
      return { ...block, postText: mapField(block.postText), caption: mapField(block.caption) };
    case 'table': {
      const rows = block.rows.map((row) =>
        row.map((cell) => ({ ...cell, text: mapField(cell.text) })),
      );
      return { ...block, rows, caption: mapField(block.caption) };
    }
    case 'product':
      return { ...block, name: mapField(block.name) };
    case 'related':
      return {
        ...block,
        links: block.links.map(({ title, url }) => ({ title: mapField(title), url })),
      };
    case 'code':
    case 'divider':
      return block;
  }
}
