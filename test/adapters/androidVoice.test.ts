import { speechSynthesizerModule } from '../../modules/speech-synthesizer';
import { createDeviceVoice } from '../../src/adapters/createDeviceVoice';
import { encodeClip } from '../fakes/createFakeSynthesizer';
import { createListener } from '../support/createListener';
import { createTestApp } from '../support/createTestApp';

jest.mock('expo-speech', () => ({}));
jest.mock('../../modules/speech-synthesizer', () => ({ speechSynthesizerModule: {} }));

const BASIC_VOICE = { id: 'a-local', language: 'en-GB', isEnhanced: false, requiresNetwork: false };
const ENHANCED_VOICE = { ...BASIC_VOICE, id: 'b-local', isEnhanced: true };
const NETWORK_VOICE = { ...ENHANCED_VOICE, id: 'a-network', requiresNetwork: true };

/** Like SpeechEngine.kt, the module rejects a voice that is not among `voices`. */
async function createFixture(voices: (typeof BASIC_VOICE)[]) {
  Object.assign(speechSynthesizerModule!, {
    getVoices: async () => [...voices],
    async synthesizeSpeech(text, voiceId, pitch) {
      if (!voices.some(({ id }) => id === voiceId)) throw new Error(`Unknown voiceId ${voiceId}`);
      return encodeClip({ text, voiceId, pitch });
    },
  });
  const { audioPlayer, fileStore, speech } = await createTestApp({ createDeviceVoice });
  const { signal } = new AbortController();
  const speakHello = () => speech.speakPhrase({ text: 'Hello.', language: 'en' }, { signal });
  return { speech, speakHello, listener: createListener(audioPlayer, fileStore) };
}

test('defaults to the best voice that needs no network', async () => {
  const { listener, speakHello } = await createFixture([
    NETWORK_VOICE,
    BASIC_VOICE,
    ENHANCED_VOICE,
  ]);

  void speakHello();

  expect(await listener.getSound()).toMatchObject({ text: 'Hello.', voiceId: ENHANCED_VOICE.id });
});

test('another voice replaces one that was uninstalled while the app ran', async () => {
  const voices = [BASIC_VOICE, ENHANCED_VOICE];
  const { speech, listener, speakHello } = await createFixture(voices);
  await speech.listVoices('device');
  voices.pop();

  void speakHello();

  expect(await listener.getSound()).toMatchObject({ voiceId: BASIC_VOICE.id });
});

test('explains an engine that does not start', async () => {
  const { speakHello } = await createFixture([]);
  speechSynthesizerModule!.getVoices = () => Promise.reject(new Error('onInit returned -1'));

  await expect(speakHello()).rejects.toThrow('Text-to-speech isn’t working');
});
