/** A typical synthesized voice at speed 1, pauses included. */
const WORDS_PER_MINUTE = 160;

export function estimateSpeechSec(wordCount: number, speed: number): number {
  return (wordCount / (WORDS_PER_MINUTE * speed)) * 60;
}
