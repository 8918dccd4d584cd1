import type { AudioItem } from '../queue/queueHandlers';
import type { AudioProgress } from '../speech/audioPlayer';
import { UserError } from '../utils/userError';
import { ConnectionError } from './connectionError';
import type { EngineContext } from './engineContext';
import { buildBufferingState } from './playbackStore';

/** Plays the episode from the store's position until it ends or `signal` stops it. */
export async function playEpisode(
  context: EngineContext,
  item: AudioItem,
  signal: AbortSignal,
): Promise<void> {
  const { audioPlayer, networkMonitor, queue, store } = context;

  function onProgress({ positionSec, durationSec, isBuffering }: AudioProgress): void {
    store.setState((state) => ({
      ...buildBufferingState(isBuffering),
      positionSec,
      durationSec: durationSec ?? state.durationSec,
    }));
  }

  const uri = await queue.handlers[item.refType].getAudioUri(item.refId);
  const { positionSec: startSec, speed } = store.getState();
  try {
    await audioPlayer.playAudio({ uri, speed, startSec, onProgress }, signal);
  } catch (cause) {
    if (!item.needsConnection)
      throw new UserError('The episode’s file couldn’t be played.', { cause });
    const message = networkMonitor.getState().isOnline
      ? 'The episode’s audio couldn’t be loaded.'
      : 'You’re offline and the episode isn’t downloaded.';
    throw new ConnectionError(message, { cause });
  }
}
