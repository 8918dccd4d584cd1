import type { CoreServices } from '../core/createCoreServices';
import { preloadNarration } from '../narration/preloadNarration';
import type { SpeechService } from '../speech/createSpeechService';

interface Dependencies extends Pick<CoreServices, 'locale' | 'yieldToEventLoop'> {
  speech: Pick<SpeechService, 'findVoice'>;
}

/** Starts the device's speech engine and loads narration, so that the first Play waits for neither. */
export async function preloadPlayback({
  locale,
  speech,
  yieldToEventLoop,
}: Dependencies): Promise<void> {
  // Play calls `findVoice` again, and reports its error then.
  const voiceLookup = Promise.allSettled([speech.findVoice(locale.languageCode)]);
  await preloadNarration(locale.languageCode, yieldToEventLoop);
  await voiceLookup;
}
