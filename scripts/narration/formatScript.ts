import type { Narration, Utterance } from '../../src/narration/buildNarration';

const PAUSE_MARKS = { sentence: '', paragraph: ' [pause]', section: ' [long pause]' };

function formatUtterance({ text, tone, isCue, pause }: Utterance): string {
  const words = isCue ? `[cue] ${text}` : text;
  return (tone ? '[tone]' : words) + PAUSE_MARKS[pause];
}

/** Returns a line for each utterance. The marks in square brackets are not spoken. */
export function formatScript(label: string, { document, language, utterances }: Narration): string {
  const remark = document.isExcerpt ? ' is an excerpt; the app would fetch its page' : '';
  return [`=== ${label} (${language})${remark}`, ...utterances.map(formatUtterance), ''].join('\n');
}
