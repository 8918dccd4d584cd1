import { orderBy, uniqBy } from 'es-toolkit/array';
import type { Database } from '../database/createDatabase';
import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import { listFolders } from '../database/repositories/folderRepository';
import type { Feed, Folder } from '../types';
import { findName, listSpokenWords, type NameMatch } from './findName';
import type { MediaNode } from './mediaIds';
import { buildHeadlinesItem, buildPlayableItem, type ItemDetails } from './mediaItems';
import type { MediaItem } from './mediaSession';
import { type Intent, isUnknownWord, listIntents } from './requestWords';

interface Candidate extends ItemDetails {
  node: MediaNode;
  /** The intents that ask for this kind of candidate. */
  intents: Intent[];
}

type CandidateMatch = NameMatch & { candidate: Candidate };

/** Lets "the science podcast" prefer the show Slow Science to a folder named Science. */
const REQUESTED_KIND_BONUS = 0.15;

/** The first one whose intent a request without a name has is its answer. */
const UNNAMED_CANDIDATES: Candidate[] = [
  { node: { type: 'commute' }, title: 'Fill my commute', intents: ['commute'] },
  { node: { type: 'saved' }, title: 'Saved', intents: ['saved'] },
  { node: { type: 'queue' }, title: 'Playlist', intents: ['queue'] },
  { node: { type: 'podcasts' }, title: 'Podcasts', intents: ['podcast'] },
  { node: { type: 'unread' }, title: 'Unread stories', intents: ['news', 'headlines'] },
];
const DEFAULT_CANDIDATE: Candidate = { node: { type: 'root' }, title: 'Earshot', intents: [] };
const ARTICLE_LIST_TYPES: MediaNode['type'][] = ['unread', 'saved', 'feed', 'folder'];

/** Lists the playable sources that `query` may mean, the most likely first. */
export async function searchSpokenRequest(database: Database, query: string): Promise<MediaItem[]> {
  const words = listSpokenWords(query);
  const matches = (await listCandidates(database)).flatMap((candidate) =>
    matchCandidate(words, candidate),
  );
  if (matches.length === 0) return words.some(isUnknownWord) ? [] : [buildUnnamedItem(words)];

  const rankedMatches = orderBy(
    matches,
    [
      ({ otherWords }) => otherWords.filter(isUnknownWord).length,
      ({ score }) => score,
      ({ otherWords }) => otherWords.length,
    ],
    ['asc', 'desc', 'asc'],
  );
  return uniqBy(rankedMatches, ({ candidate }) => candidate).map(({ candidate, otherWords }) =>
    buildItem(candidate, otherWords),
  );
}

function isRequestedKind({ intents }: Candidate, words: string[]): boolean {
  return listIntents(words).some((intent) => intents.includes(intent));
}

function matchCandidate(words: string[], candidate: Candidate): CandidateMatch[] {
  const bonus = isRequestedKind(candidate, words) ? REQUESTED_KIND_BONUS : 0;
  // A folder is named for a topic, which is also part of many names, such as "Science Friday".
  return findName(words, candidate.title)
    .filter(({ otherWords }) => candidate.node.type !== 'folder' || !otherWords.some(isUnknownWord))
    .map(({ otherWords, score }) => ({ candidate, otherWords, score: score + bonus }));
}

function buildUnnamedItem(words: string[]): MediaItem {
  const candidate = UNNAMED_CANDIDATES.find((unnamed) => isRequestedKind(unnamed, words));
  return buildItem(candidate ?? DEFAULT_CANDIDATE, words);
}

function buildItem(candidate: Candidate, otherWords: string[]): MediaItem {
  const { node, title } = candidate;
  return listIntents(otherWords).includes('headlines') && ARTICLE_LIST_TYPES.includes(node.type)
    ? buildHeadlinesItem(node, { ...candidate, title: `Headlines: ${title}` })
    : buildPlayableItem(node, candidate);
}

async function listCandidates(database: Database): Promise<Candidate[]> {
  const [feeds, folders] = await Promise.all([
    listSubscribedFeeds(database),
    listFolders(database),
  ]);
  return [...feeds.map(buildFeedCandidate), ...folders.map(buildFolderCandidate)];
}

function buildFeedCandidate({ id, kind, title, imageUrl: artworkUrl }: Feed): Candidate {
  return kind === 'podcast'
    ? { node: { type: 'show', id }, title, subtitle: 'Podcast', artworkUrl, intents: ['podcast'] }
    : {
        node: { type: 'feed', id },
        title,
        subtitle: 'Source',
        artworkUrl,
        intents: ['news', 'headlines'],
      };
}

function buildFolderCandidate({ id, name }: Folder): Candidate {
  return {
    node: { type: 'folder', id },
    title: name,
    subtitle: 'Folder',
    intents: ['news', 'headlines', 'folder'],
  };
}
