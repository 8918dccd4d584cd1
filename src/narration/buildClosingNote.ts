import type { Narration } from './buildNarration';
import { buildPhrase, type Sound } from './phrases/buildPhrase';
import { NOTES } from './phrases/notes';

export function hasBodyText({ utterances }: Narration): boolean {
  return utterances.some(({ isCue }, index) => index > 0 && !isCue);
}

/** Returns what tells the listener that `narration` was not the whole story, or else null. */
export function buildClosingNote(narration: Narration): Sound | null {
  if (!hasBodyText(narration)) return buildPhrase(NOTES.noText, narration.language);
  return narration.document.isExcerpt ? buildPhrase(NOTES.excerpt, narration.language) : null;
}
