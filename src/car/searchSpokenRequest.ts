import type { Database } from '../database/createDatabase';
import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import { listFolders } from '../database/repositories/folderRepository';
import type { Feed, Folder } from '../types';
import { buildPlayableItem } from './mediaItems';
import type { MediaItem } from './mediaSession';
import { type ContentKind, parseSpokenText, scoreName } from './spokenText';

interface Candidate {
  item: MediaItem;
  kind: ContentKind;
}

/** Accepts "Harbour Coast" for Harbor Post, and rejects "Daily Mail" for Daily Brief. */
const MIN_NAME_SCORE = 0.7;

/** Lets "the science podcast" prefer the show Slow Science to a folder named Science. */
const REQUESTED_KIND_BONUS = 0.15;

const ITEMS_FOR_UNNAMED_REQUESTS = {
  anything: buildPlayableItem({ type: 'root' }, { title: 'Earshot' }),
  news: buildPlayableItem({ type: 'unread' }, { title: 'Unread stories' }),
  podcast: buildPlayableItem({ type: 'podcasts' }, { title: 'Podcasts' }),
};

const BUILT_IN_CANDIDATES: Candidate[] = [
  { item: buildPlayableItem({ type: 'queue' }, { title: 'Playlist' }), kind: 'news' },
  { item: buildPlayableItem({ type: 'saved' }, { title: 'Saved' }), kind: 'news' },
];

/** Lists the playable sources that `query` may mean, the most likely first. */
export async function searchSpokenRequest(database: Database, query: string): Promise<MediaItem[]> {
  const request = parseSpokenText(query);
  if (request.nameWords.length === 0) {
    return [ITEMS_FOR_UNNAMED_REQUESTS[request.kind ?? 'anything']];
  }

  const matches = (await listCandidates(database)).flatMap(({ item, kind }) => {
    const nameScore = scoreName(request.nameWords, parseSpokenText(item.title).nameWords);
    const score = nameScore + (kind === request.kind ? REQUESTED_KIND_BONUS : 0);
    return nameScore >= MIN_NAME_SCORE ? [{ item, score }] : [];
  });
  return matches.sort((first, second) => second.score - first.score).map(({ item }) => item);
}

async function listCandidates(database: Database): Promise<Candidate[]> {
  const [feeds, folders] = await Promise.all([
    listSubscribedFeeds(database),
    listFolders(database),
  ]);
  return [
    ...feeds.map(buildFeedCandidate),
    ...folders.map(buildFolderCandidate),
    ...BUILT_IN_CANDIDATES,
  ];
}

function buildFeedCandidate({ id, kind, title, imageUrl }: Feed): Candidate {
  const isShow = kind === 'podcast';
  const item = buildPlayableItem(
    { type: isShow ? 'show' : 'feed', id },
    { title, subtitle: isShow ? 'Podcast' : 'Source', artworkUrl: imageUrl },
  );
  return { item, kind: isShow ? 'podcast' : 'news' };
}

function buildFolderCandidate({ id, name }: Folder): Candidate {
  const item = buildPlayableItem({ type: 'folder', id }, { title: name, subtitle: 'Folder' });
  return { item, kind: 'news' };
}
