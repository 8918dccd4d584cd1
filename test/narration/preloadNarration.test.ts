import { preloadNarration } from '../../src/narration/preloadNarration';

test.each(['en', 'pl'])('yields to the event loop while it preloads %s', async (language) => {
  const yieldToEventLoop = jest.fn(async () => {});

  await preloadNarration(language, yieldToEventLoop);

  expect(yieldToEventLoop.mock.calls.length).toBeGreaterThan(10);
});
