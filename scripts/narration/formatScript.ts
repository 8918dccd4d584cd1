import { buildClosingNote } from '../../src/narration/buildClosingNote';
import type { Narration, Utterance } from '../../src/narration/buildNarration';

const PAUSE_MARKS = { sentence: '', paragraph: ' [pause]', section: ' [long pause]' };

function formatUtterance({
  text,
  tone,
  isCue,
  pause,
}: Pick<Utterance, 'text' | 'tone' | 'isCue' | 'pause'>): string {
  const words = isCue ? `[cue] ${text}` : text;
  return (tone ? '[tone]' : words) + PAUSE_MARKS[pause];
}

/** Returns a line for each utterance. The marks in square brackets are not spoken. */
export function formatScript(label: string, narration: Narration): string {
  const { document, language, utterances } = narration;
  const remark = document.isExcerpt ? ' is an excerpt; the app would fetch its page' : '';
  const note = buildClosingNote(narration);
  const lines = utterances.map(formatUtterance);
  if (note) lines.push(formatUtterance({ ...note, isCue: true, pause: 'paragraph' }));
  return [`=== ${label} (${language})${remark}`, ...lines, ''].join('\n');
}
