import type { DeviceTranslator } from '../../src/translation/deviceTranslator';

/** Translates the texts in `dictionary` as given, and any other text to upper case. */
export function createFakeTranslator(dictionary: Record<string, string> = {}) {
  const capabilities = { engine: 'google' as const, isAvailable: true, requiresForeground: false };
  return {
    ...capabilities,
    downloadModel: async (): Promise<boolean> => true,
    translateTexts: async (texts: string[]) =>
      texts.map((text) => dictionary[text] ?? text.toUpperCase()),
  } satisfies DeviceTranslator;
}
