import { createDeviceVoice } from '../../src/adapters/createDeviceVoice';
import { createSilentWav } from '../../src/speech/wav';
import { endUtterance, synthesizer } from '../fakes/native/expoSpeech';
import { createListener, flushPromises } from '../support/createListener';
import { createTestApp } from '../support/createTestApp';

jest.mock('expo-speech', () => jest.requireActual('../fakes/native/expoSpeech'));
jest.mock('../../modules/speech-synthesizer', () => ({ speechSynthesizerModule: null }));

const COMPACT_VOICE_ID = 'com.apple.voice.compact.en-GB.Daniel';
const ENHANCED_VOICE_ID = 'com.apple.voice.enhanced.en-GB.Kate';
const PREMIUM_VOICE_ID = 'com.apple.voice.premium.en-GB.Serena';

async function createFixture(voiceIds = [COMPACT_VOICE_ID, ENHANCED_VOICE_ID]) {
  synthesizer.voiceIds = voiceIds;
  const app = await createTestApp({ createDeviceVoice });
  const controller = new AbortController();
  const onSettled = jest.fn();

  async function startSpeech() {
    const phrase = { text: 'Hello.', language: 'en', pause: 'paragraph' as const };
    app.speech.speakPhrase(phrase, { signal: controller.signal }).then(onSettled, onSettled);
    await flushPromises();
  }

  return { ...app, controller, onSettled, startSpeech };
}

test.each([
  [COMPACT_VOICE_ID, 'com.apple.eloquence.en-GB.Eddy'],
  [COMPACT_VOICE_ID, 'com.apple.speech.synthesis.voice.Bells'],
  [ENHANCED_VOICE_ID, COMPACT_VOICE_ID],
  [PREMIUM_VOICE_ID, COMPACT_VOICE_ID],
])('prefers %s to %s', async (expectedVoiceId, otherVoiceId) => {
  const { startSpeech } = await createFixture([otherVoiceId, expectedVoiceId]);

  await startSpeech();

  expect(synthesizer.utterance).toMatchObject({ voice: expectedVoiceId });
});

test.each([
  [0.5, 0.5],
  [1, 1],
  [2.5, 1.5],
])('converts the speed %d to the rate %d', async (speed, expectedRate) => {
  const { speech, startSpeech } = await createFixture();
  speech.voiceStore.setState({ speed });

  await startSpeech();

  expect(synthesizer.utterance).toMatchObject({ rate: expectedRate });
});

test('the pause after the speech follows the speed', async () => {
  const { audioPlayer, fileStore, speech, startSpeech } = await createFixture();
  speech.voiceStore.setState({ speed: 2, paragraphPauseMs: 800 });
  await startSpeech();

  endUtterance('onDone');

  const sound = await createListener(audioPlayer, fileStore).getSound();
  expect(fileStore.contentByUri.get(sound!.uri)).toHaveLength(createSilentWav(400).length);
});

test('an abort stops the speech', async () => {
  const { controller, onSettled, startSpeech } = await createFixture();
  await startSpeech();

  controller.abort();
  await flushPromises();

  expect(synthesizer.utterance).toBeNull();
  expect(onSettled).toHaveBeenCalledWith(undefined);
});

test('rejects when the engine reports an error', async () => {
  const { onSettled, startSpeech } = await createFixture();
  await startSpeech();

  endUtterance('onError', new Error('Synthesis failed'));
  await flushPromises();

  expect(onSettled).toHaveBeenCalledWith(new Error('Synthesis failed'));
});

test('another voice replaces one that was deleted while the app ran', async () => {
  const { speech, startSpeech } = await createFixture();
  await speech.listVoices('device');
  synthesizer.voiceIds = [COMPACT_VOICE_ID];

  await startSpeech();

  expect(synthesizer.utterance).toMatchObject({ text: 'Hello.', voice: COMPACT_VOICE_ID });
});

test('rejects when the only voice of a language was deleted', async () => {
  const { speech, onSettled, startSpeech } = await createFixture();
  await speech.listVoices('device');
  synthesizer.voiceIds = [];

  await startSpeech();

  expect(onSettled.mock.lastCall[0].message).toContain('no English voice');
});
