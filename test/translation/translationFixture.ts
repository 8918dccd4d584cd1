import type { Settings } from '../../src/stores/settingsStore';
import { createArticleFixture } from '../articles/articleFixture';
import { SERVER_URL } from '../fakes/createFakeAdapters';

export const TRANSLATE_URL = `${SERVER_URL}/translate`;
export const ENGLISH_TO_GERMAN = { source: 'en', target: 'de' };

/** Converts text to upper case and, like LibreTranslate, skips code. */
function translateHtml(html: string) {
  const tokenPattern = /(<code>.*?<\/code>|<[^>]*>|&[^;]+;)|[^<&]+/g;
  return html.replace(tokenPattern, (text, markup) => markup ?? text.toUpperCase());
}

/** Creates the service with German as its target. Both engines translate to upper case. */
export async function createTranslationFixture(translateMode: Settings['translateMode']) {
  const fixture = await createArticleFixture();
  fixture.setProUnlocked(true);
  jest.spyOn(fixture.deviceTranslator, 'downloadModel');
  jest.spyOn(fixture.deviceTranslator, 'translateTexts');
  const { httpServer, settingsStore } = fixture;
  settingsStore.setState({ translateMode, targetLang: 'de' });
  httpServer.setRoute(TRANSLATE_URL, ({ body }) => ({
    body: { html: translateHtml(JSON.parse(body!).html) },
  }));

  return {
    ...fixture,
    countTranslationRequests: () =>
      httpServer.requests.filter(({ url }) => url.href === TRANSLATE_URL).length,
  };
}
