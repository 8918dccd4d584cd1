declare module 'sentencex' {
  /** Returns the sentences of `text` in order, with some of the surrounding spaces removed. */
  export default function segment(language: string, text: string): string[];
}
