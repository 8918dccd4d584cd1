import { CAUSES } from '../playback/causes';
import { selectHeadlines } from '../playback/headlineSelectors';
import { PlaybackError } from '../playback/playbackErrors';
import type { CarDependencies } from './carDependencies';
import type { TransportCommand } from './mediaSession';
import { playMediaId, resumeQueue } from './playMediaId';
import { searchSpokenRequest } from './searchSpokenRequest';

/** Android Auto shows the speed as an icon, and Media3 has one for each of these. */
const SPEED_CYCLE = [0.8, 1, 1.2, 1.5, 1.8, 2] as const;

export async function executeCommand(
  dependencies: CarDependencies,
  command: TransportCommand,
): Promise<void> {
  const { playback } = dependencies;
  const { speed } = playback.store.getState();

  switch (command.type) {
    case 'play':
      return resumeQueue(playback);
    case 'pause':
      return playback.pausePlayback();
    case 'togglePlayback':
      return playback.togglePlayback();
    case 'skipToNext':
      return skipToNext(dependencies);
    case 'skipToPrevious':
      return skipToPrevious(dependencies);
    case 'seekForward':
      return playback.seekByStep(1);
    case 'seekBack':
      return playback.seekByStep(-1);
    case 'seekTo':
      return playback.seekToTime(command.positionSec);
    case 'toggleSaved':
      return toggleSaved(dependencies);
    case 'cycleSpeed':
      return playback.setSpeed(SPEED_CYCLE.find((step) => step > speed) ?? SPEED_CYCLE[0]);
    case 'setSpeed':
      return playback.setSpeed(command.speed);
    case 'playFromMediaId':
      return playMediaId(dependencies, command.mediaId);
    case 'playFromSearch':
      return playSpokenRequest(dependencies, command.query);
  }
}

function skipToNext({ headlines, playback, settingsStore }: CarDependencies): void {
  if (selectHeadlines(playback.store.getState())) headlines.skipIntendedHeadline();
  else if (settingsStore.getState().skipButtonsSeek) playback.seekByStep(1, 'paragraph');
  else playback.skipToNext();
}

async function skipToPrevious({
  headlines,
  playback,
  settingsStore,
}: CarDependencies): Promise<void> {
  const headline = headlines.getIntendedHeadline();
  if (headline) return headlines.playArticle(headline.id);

  const isIntroduction = selectHeadlines(playback.store.getState()) !== null;
  if (isIntroduction || settingsStore.getState().skipButtonsSeek) {
    playback.seekByStep(-1, 'paragraph');
  } else playback.skipToPrevious();
}

async function toggleSaved({ articles, headlines, playback }: CarDependencies): Promise<void> {
  const headline = headlines.getIntendedHeadline();
  if (headline) await articles.setSaved([headline.id], !headline.saved);
  else playback.toggleSaved();
}

async function playSpokenRequest(dependencies: CarDependencies, query: string): Promise<void> {
  const [bestMatch] = await searchSpokenRequest(dependencies.database, query);
  if (!bestMatch) throw new PlaybackError(CAUSES.unknownFeed);
  await playMediaId(dependencies, bestMatch.mediaId);
}
