/** `chime` separates two items of the queue. `cue` stands in for words that a language lacks. */
export type Tone = 'chime' | 'cue';

interface Note {
  frequencyHz: number;
  startSec: number;
  durationSec: number;
}

const NOTES_BY_TONE: Record<Tone, Note[]> = {
  chime: [
    { frequencyHz: 523.25, startSec: 0, durationSec: 0.6 },
    { frequencyHz: 783.99, startSec: 0.16, durationSec: 0.74 },
  ],
  cue: [{ frequencyHz: 587.33, startSec: 0, durationSec: 0.25 }],
};

/** About 16 dB below full scale, so that a tone is softer than speech. */
const PEAK_AMPLITUDE = 5000;
/** A note that starts or ends abruptly clicks. */
const ATTACK_SEC = 0.012;

function getNoteSample({ frequencyHz, startSec, durationSec }: Note, timeSec: number): number {
  const elapsedSec = timeSec - startSec;
  if (elapsedSec < 0 || elapsedSec > durationSec) return 0;
  const envelope = Math.min(1, elapsedSec / ATTACK_SEC) * (1 - elapsedSec / durationSec) ** 3;
  return PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * elapsedSec);
}

/** Returns `tone` as 16-bit mono PCM. */
export function renderTone(tone: Tone, sampleRate: number): Int16Array<ArrayBuffer> {
  const notes = NOTES_BY_TONE[tone];
  const durationSec = Math.max(...notes.map((note) => note.startSec + note.durationSec));
  return new Int16Array(Math.ceil(durationSec * sampleRate)).map((_, index) =>
    notes.reduce((sample, note) => sample + getNoteSample(note, index / sampleRate), 0),
  );
}
