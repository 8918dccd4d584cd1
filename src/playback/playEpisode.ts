import { getEpisode } from '../database/repositories/episodeRepository';
import type { AudioProgress } from '../speech/audioPlayer';
import { UserError } from '../utils/userError';
import type { EngineContext } from './engineContext';

/** Plays the episode from the store's position until it ends or `signal` stops it. */
export async function playEpisode(
  context: EngineContext,
  episodeId: number,
  signal: AbortSignal,
): Promise<void> {
  const { audioPlayer, networkMonitor, store } = context;

  function onProgress({ positionSec, durationSec, isBuffering }: AudioProgress): void {
    store.setState((state) => ({
      status: isBuffering ? 'buffering' : 'playing',
      positionSec,
      durationSec: durationSec ?? state.durationSec,
    }));
  }

  const uri = await getAudioUri(context, episodeId);
  const { positionSec: startSec, speed } = store.getState();
  try {
    await audioPlayer.playAudio({ uri, speed, startSec, onProgress }, signal);
  } catch (cause) {
    const message = networkMonitor.getState().isOnline
      ? 'The episode’s audio couldn’t be loaded.'
      : 'You’re offline and the episode isn’t downloaded.';
    throw new UserError(message, { cause });
  }
}

async function getAudioUri(
  { database, podcasts }: EngineContext,
  episodeId: number,
): Promise<string> {
  const episode = await getEpisode(database, episodeId);
  if (!episode) throw new UserError('The episode is no longer available.');
  return (await podcasts.getDownloadedUri(episodeId)) ?? episode.audioUrl;
}
