/** The `blockIndex` of the utterance that announces the source and the title. */
export const TITLE_BLOCK_INDEX = -1;

/** A character of a document, as an offset into the text of one block. */
export interface TextPosition {
  blockIndex: number;
  startOffset: number;
}

/** One sentence. `endOffset` is exclusive. */
export interface Utterance extends TextPosition {
  endOffset: number;
  /** What the voice is given: the sentence without URLs, emoji and footnote marks. */
  text: string;
}

/** An article or a summary, prepared for the voice. */
export interface Narration {
  /** An ISO 639 code. */
  language: string;
  /** The first announces the title. */
  utterances: Utterance[];
}
