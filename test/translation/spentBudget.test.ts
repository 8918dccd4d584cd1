import { createTranslationFixture, ENGLISH_TO_GERMAN, TRANSLATE_URL } from './translationFixture';

async function createSpentBudgetFixture() {
  const fixture = await createTranslationFixture('online');
  fixture.httpServer.setRoute(TRANSLATE_URL, { status: 429, body: { code: 'budgetExhausted' } });
  return { ...fixture, articleId: await fixture.insertArticle({ title: 'Ferry' }) };
}

test('the device translates instead of the server', async () => {
  const { translation, articleId, loadDocument } = await createSpentBudgetFixture();
  await translation.downloadModel(ENGLISH_TO_GERMAN);

  await translation.showTranslation(articleId);

  expect(await loadDocument(articleId)).toMatchObject({ title: 'FERRY' });
});

test('a notice explains the fallback', async () => {
  const { translation, articleId, shownNotices } = await createSpentBudgetFixture();

  await translation.showTranslation(articleId);

  expect(shownNotices).toMatchObject([
    { message: 'Online translation is used up for today. Translating on this device.' },
  ]);
});

test('the fallback asks before it downloads a model', async () => {
  const { translation, articleId } = await createSpentBudgetFixture();

  expect(await translation.showTranslation(articleId)).toMatchObject({ status: 'modelMissing' });
});

test('a device that cannot translate reports the spent budget', async () => {
  const { translation, articleId, deviceTranslator } = await createSpentBudgetFixture();
  deviceTranslator.isAvailable = false;

  await expect(translation.showTranslation(articleId)).rejects.toThrow('used up for today');
});
