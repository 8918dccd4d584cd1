import { range } from 'es-toolkit/math';
import { createNarrationCache, PRELOADED_ITEM_COUNT } from '../../src/queue/createNarrationCache';
import { narrateHtml } from '../narration/narrationFixture';

test('builds only the new narration when an item is put before the loaded ones', async () => {
  const memoizeNarration = createNarrationCache();
  const buildNarration = jest.fn(() => narrateHtml('<p>It sailed.</p>'));
  const loadedIds = range(1, 2 + PRELOADED_ITEM_COUNT);
  for (const id of loadedIds) await memoizeNarration([id], buildNarration);
  buildNarration.mockClear();

  for (const id of [0, ...loadedIds.slice(0, -1)]) await memoizeNarration([id], buildNarration);

  expect(buildNarration).toHaveBeenCalledTimes(1);
});
