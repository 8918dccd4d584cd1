import { range } from 'es-toolkit/math';
import { episodeDownloads } from '../../src/database/schema';
import type { PlaybackFixture } from '../support/createPlaybackFixture';
import type { World } from './createWorld';

/** An `excerpt` is the first sentence of its full text, and a `teaser` is not part of it. */
const ITEM_KINDS = [
  'stored',
  'stored',
  'excerpt',
  'teaser',
  'stream',
  'stream',
  'download',
  'deadLink',
] as const;
const ITEM_COUNT = 6;

export const SENTENCE_COUNT = 6;
export const EPISODE_DURATION_SEC = 60;

export type CommuteItem = Awaited<ReturnType<typeof insertCommuteItems>>[number];

export function buildStoryHtml(title: string, sentenceCount = SENTENCE_COUNT) {
  return range(1, sentenceCount + 1)
    .map((number) => `<p>This is the sentence of ${title} with the number ${number}.</p>`)
    .join('');
}

/** Returns null for a note. The announcement has the number 0. */
export function parseSpokenText(text: string) {
  const match = /^Harbor Post.*(Item\d)|(Item\d) with the number (\d)/.exec(text);
  return match && { title: (match[1] ?? match[2])!, sentenceNumber: Number(match[3] ?? 0) };
}

export async function insertCommuteItems(world: World, fixture: PlaybackFixture) {
  const items = [];
  for (const index of range(ITEM_COUNT)) {
    const title = `Item${index}`;
    const kind = world.drawElement(ITEM_KINDS);
    items.push({ title, kind, ...(await insertItem(fixture, title, kind)) });
  }
  return items;
}

async function insertItem(
  fixture: PlaybackFixture,
  title: string,
  kind: (typeof ITEM_KINDS)[number],
) {
  if (kind === 'stored') return fixture.addArticle(title, { excerptHtml: buildStoryHtml(title) });
  if (kind === 'excerpt' || kind === 'teaser') {
    const excerptHtml = buildStoryHtml(title, 1).replace(
      'sentence',
      kind === 'teaser' ? kind : '$&',
    );
    const url = `https://harbor.test/${title}`;
    return fixture.addArticle(title, { excerptHtml, url, extractState: 'pending' });
  }
  const ref = await fixture.addEpisode(title);
  if (kind === 'download') {
    await fixture.app.fileStore.writeFile({ directory: 'episodes', name: title }, 'audio');
    const download = { episodeId: ref.refId, fileName: title, state: 'complete' } as const;
    await fixture.database.insert(episodeDownloads).values(download);
  }
  return ref;
}
