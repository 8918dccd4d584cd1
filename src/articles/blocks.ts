/** The `blockIndex` of a document's title, which precedes its blocks. */
export const TITLE_BLOCK_INDEX = -1;

/** `startOffset` is inclusive and `endOffset` exclusive, in UTF-16 code units. */
export interface OffsetRange {
  startOffset: number;
  endOffset: number;
}

export interface TextRange extends OffsetRange {
  blockIndex: number;
}

export type Mark = 'strong' | 'em' | 'code' | 'sub' | 'sup';

export interface TextFormat {
  marks: Mark[];
  href: string | null;
}

export type TextSpan = OffsetRange & TextFormat;

/** A quote, list or list item around text blocks. Blocks in the same element share its `id`. */
export interface Container {
  id: number;
  tag: 'blockquote' | 'ul' | 'ol' | 'li';
  /** Set on the items of an ordered list. */
  itemNumber?: number;
}

/** The only type of block that is spoken. */
export interface TextBlock {
  type: 'text';
  tag: 'p' | 'h2' | 'h3' | 'h4';
  /** Trimmed and not empty. A line break is `\n`. */
  text: string;
  /** Consecutive ranges that cover `text`. */
  spans: TextSpan[];
  /** Outermost first. */
  containers: Container[];
  /** The bullet or number, on the first text block of a list item. */
  listMarker: string | null;
}

export interface ArticleImage {
  /** The publisher's URL. */
  url: string;
  /** Identifies the image in the server's cache. */
  imageId: string | null;
  width: number | null;
  height: number | null;
  alt: string;
  caption: string;
}

interface ImageBlock {
  type: 'image';
  image: ArticleImage;
}

interface GalleryBlock {
  type: 'gallery';
  images: ArticleImage[];
}

/** A third party's post or player (`embed`), or a media file. */
export interface MediaBlock {
  type: 'media';
  kind: 'embed' | 'video' | 'audio';
  url: string;
  posterUrl: string | null;
  /** The text of an embedded post, or an empty string. */
  postText: string;
  caption: string;
}

export interface TableCell {
  text: string;
  isHeader: boolean;
  columnSpan: number;
  rowSpan: number;
}

export interface TableBlock {
  type: 'table';
  rows: TableCell[][];
  caption: string;
}

export interface ProductBlock {
  type: 'product';
  name: string;
  price: string;
  url: string;
  image: ArticleImage | null;
}

export interface RelatedBlock {
  type: 'related';
  links: { title: string; url: string }[];
}

export type Block =
  | TextBlock
  | ImageBlock
  | GalleryBlock
  | MediaBlock
  | TableBlock
  | ProductBlock
  | RelatedBlock
  | { type: 'code'; code: string }
  | { type: 'divider' };

/** Creates an unformatted paragraph. */
export function createTextBlock(text: string): TextBlock {
  const spans = [{ startOffset: 0, endOffset: text.length, marks: [], href: null }];
  return { type: 'text', tag: 'p', text, spans, containers: [], listMarker: null };
}

/** Returns the text of the spoken blocks, one per line. */
export function getBodyText(blocks: Block[]): string {
  return blocks.flatMap((block) => (block.type === 'text' ? block.text : [])).join('\n');
}

export function listImages(blocks: Block[]): ArticleImage[] {
  return blocks.flatMap((block) => {
    if (block.type === 'gallery') return block.images;
    return 'image' in block && block.image ? block.image : [];
  });
}
