const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;

export function createSilentWav(durationMs: number): Uint8Array<ArrayBuffer> {
  const dataByteCount = Math.round((SAMPLE_RATE * durationMs) / 1000) * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + dataByteCount);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  header.setUint16(20, PCM_FORMAT, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, dataByteCount, true);
  return bytes;
}
