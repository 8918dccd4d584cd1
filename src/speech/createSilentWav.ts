import { countSamples, encodeWav } from './wav';

export function createSilentWav(durationMs: number): Uint8Array<ArrayBuffer> {
  return encodeWav(new Int16Array(countSamples(durationMs)));
}
