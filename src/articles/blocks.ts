/** The `blockIndex` of a document's title, which precedes its blocks. */
export const TITLE_BLOCK_INDEX = -1;

/** `startOffset` is inclusive and `endOffset` exclusive, in UTF-16 code units. */
export interface CharacterRange {
  startOffset: number;
  endOffset: number;
}

export interface TextRange extends CharacterRange {
  blockIndex: number;
}

export type Mark = 'strong' | 'em' | 'del' | 'code' | 'sub' | 'sup';

export interface TextFormat {
  marks: Mark[];
  href: string | null;
}

export type FormattedSpan = CharacterRange & TextFormat;

/** Text with its links and emphasis. */
export interface RichText {
  /** Trimmed. A line break is `\n`. */
  text: string;
  /** Consecutive ranges that cover `text`. */
  spans: FormattedSpan[];
}

/** A quote, list or list item around text blocks. Blocks in the same element share its `id`. */
export interface Container {
  id: number;
  tag: 'blockquote' | 'ul' | 'ol' | 'li';
  /** Set on the items of an ordered list. */
  itemNumber?: number;
}

/** The only type of block that is spoken. Its text is never empty. */
export interface TextBlock extends RichText {
  type: 'text';
  tag: 'p' | 'h2' | 'h3' | 'h4';
  /** Outermost first. */
  containers: Container[];
  /** The bullet or number, on the first text block of a list item. */
  listMarker: string | null;
  /** Whether the previous block is in the same `blockquote`. */
  continuesQuote: boolean;
}

export interface ArticleImage {
  /** The publisher's URL. */
  url: string;
  /** Identifies the image in the server's cache. */
  imageId: string | null;
  width: number | null;
  height: number | null;
  alt: string;
  /** The text that a browser shows on hover. */
  title?: string;
  caption: RichText;
}

interface ImageBlock {
  type: 'image';
  image: ArticleImage;
}

export interface GalleryBlock {
  type: 'gallery';
  images: ArticleImage[];
  /** For the images that have none of their own. */
  caption: RichText;
}

/** A third party's post or player (`embed`), or a media file. */
export interface MediaBlock {
  type: 'media';
  kind: 'embed' | 'video' | 'audio';
  url: string;
  posterUrl: string | null;
  /** The quoted text of an embedded post. */
  post: RichText;
  caption: RichText;
}

export interface TableCell extends RichText {
  isHeader: boolean;
  columnSpan: number;
  rowSpan: number;
}

export interface TableBlock {
  type: 'table';
  rows: TableCell[][];
  caption: RichText;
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

/** Text that is shown but not spoken, such as an author's biography or an appeal to subscribe. */
interface NoteBlock {
  type: 'note';
  content: RichText;
}

export type Block =
  | TextBlock
  | ImageBlock
  | GalleryBlock
  | MediaBlock
  | TableBlock
  | ProductBlock
  | RelatedBlock
  | NoteBlock
  | { type: 'code'; code: string }
  | { type: 'divider' };

export const NO_FORMAT: TextFormat = { marks: [], href: null };
export const EMPTY_TEXT: RichText = { text: '', spans: [] };

export function createPlainText(text: string): RichText {
  if (!text) return EMPTY_TEXT;
  return { text, spans: [{ ...NO_FORMAT, startOffset: 0, endOffset: text.length }] };
}

/** Creates an unformatted paragraph. */
export function createTextBlock(text: string): TextBlock {
  return {
    ...createPlainText(text),
    type: 'text',
    tag: 'p',
    containers: [],
    listMarker: null,
    continuesQuote: false,
  };
}

export function createMediaBlock(url: string, fields?: Partial<MediaBlock>): MediaBlock {
  return {
    type: 'media',
    kind: 'embed',
    url,
    posterUrl: null,
    post: EMPTY_TEXT,
    caption: EMPTY_TEXT,
    ...fields,
  };
}

export function applyDefaultCaption<Content extends { caption: RichText }>(
  content: Content,
  caption: RichText,
): Content {
  return content.caption.text ? content : { ...content, caption };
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

/** Lists the links of `content`, each as one range even if its emphasis changes. */
export function listLinks({
  text,
  spans,
}: RichText): (CharacterRange & { title: string; url: string })[] {
  const ranges: (CharacterRange & { url: string })[] = [];
  for (const { href, startOffset, endOffset } of spans) {
    const previous = ranges.at(-1);
    if (previous?.url === href && previous.endOffset === startOffset) {
      previous.endOffset = endOffset;
    } else if (href) ranges.push({ url: href, startOffset, endOffset });
  }
  return ranges.map((range) => ({
    ...range,
    title: text.slice(range.startOffset, range.endOffset).trim(),
  }));
}
