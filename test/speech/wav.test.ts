import { createToneWav } from '../../src/speech/createTonePlayer';
import { appendSilence } from '../../src/speech/wav';

function buildChunk(id: string, body: Buffer, declaredByteCount = body.length) {
  const header = Buffer.alloc(8, id);
  header.writeUInt32LE(declaredByteCount, 4);
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)]);
}

/** At 1,000 Hz, one frame lasts 1 ms. */
function buildWav(chunks: Buffer[], { channelCount = 1, bitsPerSample = 16 } = {}) {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(channelCount, 2);
  format.writeUInt32LE(1000, 4);
  format.writeUInt16LE((channelCount * bitsPerSample) / 8, 12);
  format.writeUInt16LE(bitsPerSample, 14);
  const body = Buffer.concat([Buffer.from('WAVE'), buildChunk('fmt ', format), ...chunks]);
  return buildChunk('RIFF', body);
}

const buildData = (...bytes: number[]) => buildChunk('data', Buffer.from(bytes));
const METADATA = buildChunk('LIST', Buffer.from('odd'));

test.each([
  { name: 'mono audio', input: [buildData(1, 2)], expected: [buildData(1, 2, 0, 0, 0, 0)] },
  {
    name: 'stereo audio',
    format: { channelCount: 2 },
    input: [buildData(1, 2, 3, 4)],
    expected: [buildData(1, 2, 3, 4, 0, 0, 0, 0, 0, 0, 0, 0)],
  },
  {
    name: '8-bit audio',
    format: { bitsPerSample: 8 },
    input: [buildData(1, 2)],
    expected: [buildData(1, 2, 128, 128)],
  },
  {
    name: 'audio between metadata chunks',
    input: [METADATA, buildData(1, 2), METADATA],
    expected: [METADATA, buildData(1, 2, 0, 0, 0, 0)],
  },
  {
    name: 'a stream of unknown length',
    input: [buildChunk('data', Buffer.from([1, 2]), 0xffffffff)],
    expected: [buildData(1, 2, 0, 0, 0, 0)],
  },
])('appends silence to $name', ({ format, input, expected }) => {
  const wav = appendSilence(buildWav(input, format), 2);

  expect(Buffer.from(wav)).toEqual(buildWav(expected, format));
});

test('rejects a file that is not a WAV file', () => {
  const html = Buffer.from('<html><body>Sign in to this network</body></html>');

  expect(() => appendSilence(html, 2)).toThrow('has no "fmt " chunk');
});

test.each(['cue', 'chime'] as const)('the %s peaks between 10 and 25 percent', (tone) => {
  const samples = new Int16Array(createToneWav(tone).buffer, 44);

  const peak = Math.max(...samples) / 2 ** 15;

  expect(peak).toBeGreaterThan(0.1);
  expect(peak).toBeLessThan(0.25);
});

test.each(['cue', 'chime'] as const)('the %s starts and ends without a click', (tone) => {
  const samples = new Int16Array(createToneWav(tone).buffer, 44);

  expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
});
