import type { Narration, Utterance } from '../../src/narration/buildNarration';

const PAUSE_MARKS = { sentence: '', paragraph: ' [pause]', section: ' [long pause]' };

function formatUtterance({ text, tone, isCue, pause }: Utterance): string {
  const words = isCue ? `[cue] ${text}` : text;
  return (tone ? '[tone]' : words) + PAUSE_MARKS[pause];
}

/** Returns a line for each utterance. The marks in square brackets are not spoken. */
export function formatScript(label: string, { language, utterances }: Narration): string {
  const remark = utterances.length > 1 ? '' : ' has no text of its own';
  return [`=== ${label} (${language})${remark}`, ...utterances.map(formatUtterance), ''].join('\n');
}
