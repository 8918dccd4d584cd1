import type { LanguagePair } from './languages';

/** The phone's own translation engine. It translates plain text. */
export interface DeviceTranslator {
  engine: 'google' | 'apple';
  isAvailable: boolean;
  requiresForeground: boolean;
  /** Returns false if the user cancels the system's own prompt. */
  downloadModel(languages: LanguagePair): Promise<boolean>;
  /** Returns one translation per text. It may download a missing model without asking. */
  translateTexts(texts: string[], languages: LanguagePair): Promise<string[]>;
}
