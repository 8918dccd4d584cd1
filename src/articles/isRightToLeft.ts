/** Hebrew, Arabic and the neighbouring Unicode blocks. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/g;
const SAMPLE_LENGTH = 200;

/** Uses the majority of letters, because a Hebrew sentence may start with a Latin name. */
export function isRightToLeft(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const matches = sample.match(RIGHT_TO_LEFT_PATTERN);
  return matches !== null && matches.length > sample.replace(/\P{L}/gu, '').length / 2;
}
