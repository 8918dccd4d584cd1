import { flushPromises } from '../../support/createListener';
import { Platform } from './reactNative';

export const engine = { isTranslating: false, isDownloadAccepted: true, models: [] as string[] };

/** iOS rejects a concurrent call. Android downloads a missing model without a prompt. */
export async function onTranslateTask({ input, sourceLangCode, targetLangCode }) {
  if (Platform.OS === 'ios' && engine.isTranslating) throw new Error('Translation in progress');
  if (!['de', 'en'].includes(targetLangCode)) throw new Error('Unsupported target language');
  if (Platform.OS === 'android') engine.models.push(`${sourceLangCode}-${targetLangCode}`);
  engine.isTranslating = true;
  await flushPromises();
  engine.isTranslating = false;
  return { translatedTexts: input.map((text) => `${targetLangCode}: ${text}`) };
}

export async function onPrepareTranslation({ sourceLangCode, targetLangCode }) {
  if (Platform.OS !== 'ios') throw new Error('Preparing a translation is only supported on iOS');
  if (!engine.isDownloadAccepted) return { status: 'cancelled' };
  engine.models.push(`${sourceLangCode}-${targetLangCode}`);
  return { status: 'prepared' };
}

afterEach(() => {
  Object.assign(engine, { isDownloadAccepted: true, models: [] });
});
