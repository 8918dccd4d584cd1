/** The sample rate of the audio that the app generates. A synthesizer chooses its own. */
export const SAMPLE_RATE = 16_000;

const BYTES_PER_SAMPLE = 2;
const RIFF_HEADER_BYTE_COUNT = 12;
const CHUNK_HEADER_BYTE_COUNT = 8;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const HEADER_BYTE_COUNT = 44;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
/** 8-bit samples are unsigned, so their silence is the midpoint. */
const UNSIGNED_SILENCE = 0x80;

function countSamples(durationMs: number, sampleRate: number): number {
  return Math.round((sampleRate * durationMs) / 1000);
}

/** Returns a mono WAV file of `samples` at `SAMPLE_RATE`. */
export function encodeWav(samples: Int16Array): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - CHUNK_HEADER_BYTE_COUNT, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  header.setUint16(20, PCM_FORMAT, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, HEADER_BYTE_COUNT).set(samples);
  return bytes;
}

export function createSilentWav(durationMs: number): Uint8Array<ArrayBuffer> {
  return encodeWav(new Int16Array(countSamples(durationMs, SAMPLE_RATE)));
}

/**
 * Returns `wav` followed by `durationMs` of silence in its own format, without the chunks that
 * follow its samples. Throws if `wav` is not a WAV file.
 */
export function appendSilence(wav: Uint8Array, durationMs: number): Uint8Array<ArrayBuffer> {
  const formatChunk = findChunk(wav, 'fmt ');
  const format = new DataView(wav.buffer, wav.byteOffset + formatChunk.offset);
  const sampleRate = format.getUint32(4, true);
  const frameByteCount = format.getUint16(12, true);
  const bitsPerSample = format.getUint16(14, true);

  const { offset, byteCount } = findChunk(wav, 'data');
  const endOffset = offset + byteCount - (byteCount % frameByteCount);
  const bytes = new Uint8Array(endOffset + countSamples(durationMs, sampleRate) * frameByteCount);
  bytes.set(wav.subarray(0, endOffset));
  if (bitsPerSample === 8) bytes.fill(UNSIGNED_SILENCE, endOffset);

  const header = new DataView(bytes.buffer);
  header.setUint32(4, bytes.length - CHUNK_HEADER_BYTE_COUNT, true);
  header.setUint32(offset - 4, bytes.length - offset, true);
  return bytes;
}

/** Locates the body of a chunk. A streaming encoder declares a size beyond the end of the file. */
function findChunk(wav: Uint8Array, chunkId: string): { offset: number; byteCount: number } {
  const view = new DataView(wav.buffer, wav.byteOffset, wav.byteLength);
  let headerOffset = RIFF_HEADER_BYTE_COUNT;
  while (headerOffset + CHUNK_HEADER_BYTE_COUNT <= wav.length) {
    const id = String.fromCharCode(...wav.subarray(headerOffset, headerOffset + 4));
    const offset = headerOffset + CHUNK_HEADER_BYTE_COUNT;
    const byteCount = Math.min(view.getUint32(headerOffset + 4, true), wav.length - offset);
    if (id === chunkId) return { offset, byteCount };
    headerOffset = offset + byteCount + (byteCount % 2);
  }
  throw new Error(`WAV file of ${wav.length} bytes has no "${chunkId}" chunk`);
}
