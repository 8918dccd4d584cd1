import axios from 'axios';
import { createClipCache } from '../../src/speech/createClipCache';
import { createFakeFileStore } from '../fakes/createFakeFileStore';

/** Creates a cache that holds two clips. */
function createCacheFixture() {
  const fileStore = createFakeFileStore(axios);
  const renderClip = jest.fn(async () => new Uint8Array(10));
  return { fileStore, renderClip, cache: createClipCache(fileStore, 20) };
}

test('renders a clip once for simultaneous and later requests', async () => {
  const { cache, renderClip } = createCacheFixture();

  await Promise.all([cache.loadClip('a', renderClip), cache.loadClip('a', renderClip)]);
  await cache.loadClip('a', renderClip);

  expect(renderClip).toHaveBeenCalledTimes(1);
});

test('deletes the least recently used clip at its size limit', async () => {
  const { cache, fileStore, renderClip } = createCacheFixture();

  for (const key of ['a', 'b', 'a', 'c']) await cache.loadClip(key, renderClip);

  expect(['a', 'b', 'c'].filter(cache.hasClip)).toEqual(['a', 'c']);
  expect(await fileStore.listFiles('clips')).toHaveLength(2);
});

test('renders a clip again after the system has deleted its file', async () => {
  const { cache, fileStore, renderClip } = createCacheFixture();
  await cache.loadClip('a', renderClip);
  fileStore.contentByUri.clear();

  const uri = await cache.loadClip('a', renderClip);

  expect(fileStore.contentByUri.has(uri)).toBe(true);
});

test('does not cache a failure', async () => {
  const { cache, renderClip } = createCacheFixture();
  renderClip.mockRejectedValueOnce(new Error('Synthesis failed'));
  await expect(cache.loadClip('a', renderClip)).rejects.toThrow('Synthesis failed');

  await cache.loadClip('a', renderClip);

  expect(cache.hasClip('a')).toBe(true);
});

test('deletes the clips of earlier runs', async () => {
  const { cache, fileStore, renderClip } = createCacheFixture();
  const staleUri = await fileStore.writeFile({ directory: 'clips', name: '99.wav' }, 'stale');

  await cache.loadClip('a', renderClip);

  expect(fileStore.contentByUri.has(staleUri)).toBe(false);
});
