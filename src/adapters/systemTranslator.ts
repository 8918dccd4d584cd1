import { onPrepareTranslation, onTranslateTask } from 'expo-translate-text';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { DeviceTranslator } from '../translation/deviceTranslator';
import { formatLanguagePair, type LanguagePair } from '../translation/languages';
import { UserError } from '../utils/userError';

const IS_IOS = Platform.OS === 'ios';
const MIN_IOS_VERSION = 18;

/** The iOS module rejects a call while another is running. */
const mutex = pLimit(1);

async function callEngine<Result>(
  failureMessage: string,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await mutex(call);
  } catch (cause) {
    throw new UserError(`${failureMessage}. Try again, or translate online.`, { cause });
  }
}

async function translateTexts(
  texts: string[],
  { source, target }: LanguagePair,
): Promise<string[]> {
  const result = await onTranslateTask({
    input: texts,
    sourceLangCode: source,
    targetLangCode: target,
  });
  // The result has the shape of `input`.
  return result.translatedTexts as string[];
}

async function downloadModel({ source, target }: LanguagePair): Promise<boolean> {
  if (IS_IOS) {
    const result = await onPrepareTranslation({ sourceLangCode: source, targetLangCode: target });
    return result.status === 'prepared';
  }
  // The Android module downloads a model only as part of a translation.
  await translateTexts(['1'], { source, target });
  return true;
}

/** ML Kit on Android, and Apple's Translation framework, which needs a window, on iOS. */
export const systemTranslator: DeviceTranslator = {
  engine: IS_IOS ? 'apple' : 'google',
  isAvailable: !IS_IOS || Number.parseInt(String(Platform.Version), 10) >= MIN_IOS_VERSION,
  requiresForeground: IS_IOS,
  downloadModel: (languages) =>
    callEngine(`Couldn’t download ${formatLanguagePair(languages)}`, () =>
      downloadModel(languages),
    ),
  translateTexts: (texts, languages) =>
    callEngine('Your phone couldn’t translate this', () => translateTexts(texts, languages)),
};
