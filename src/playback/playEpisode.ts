import type { AudioItem } from '../queue/queueHandlers';
import type { AudioProgress } from '../speech/audioPlayer';
import { UserError } from '../utils/userError';
import { CAUSES } from './causes';
import type { EngineContext } from './engineContext';
import { ConnectionError, PlaybackError } from './playbackErrors';
import { buildBufferingState } from './playbackStore';

/** Plays the episode from the store's position until it ends or `signal` stops it. */
export async function playEpisode(
  context: EngineContext,
  item: AudioItem,
  signal: AbortSignal,
): Promise<void> {
  const { networkMonitor, queue } = context;
  try {
    const uri = await queue.handlers[item.refType].getAudioUri(item);
    if (!signal.aborted) await playWithSkips(context, uri, item, signal);
  } catch (cause) {
    if (cause instanceof UserError) throw cause;
    if (!item.needsConnection) throw new PlaybackError(CAUSES.audioUnplayable, { cause });
    const { isOnline } = networkMonitor.getState();
    throw new ConnectionError(isOnline ? CAUSES.audioUnreachable : CAUSES.audioOffline, { cause });
  }
}

async function playWithSkips(
  { audioPlayer, store }: EngineContext,
  uri: string,
  { skipStartSec, skipEndSec }: AudioItem,
  signal: AbortSignal,
): Promise<void> {
  const initialState = store.getState();
  // An episode that the skips would cover, such as a trailer, plays whole.
  const isTooShort = (durationSec: number): boolean => durationSec <= skipStartSec + skipEndSec;
  const isUnstarted = initialState.positionSec === 0 && !initialState.hasSeeked;
  const skipsStart = isUnstarted && !isTooShort(initialState.durationSec || Infinity);
  const startSec = skipsStart ? skipStartSec : initialState.positionSec;
  const controller = new AbortController();
  const stopAudio = (): void => controller.abort();

  function onProgress({ positionSec, durationSec, isBuffering }: AudioProgress): void {
    store.setState((state) => ({
      ...buildBufferingState(isBuffering),
      positionSec,
      durationSec: durationSec ?? state.durationSec,
    }));
    if (skipEndSec === 0 || durationSec === null || isTooShort(durationSec)) return;
    const endSec = durationSec - skipEndSec;
    // After a seek into the ending, it plays.
    if (startSec < endSec && positionSec >= endSec) stopAudio();
  }

  signal.addEventListener('abort', stopAudio);
  await audioPlayer
    .playAudio({ uri, speed: initialState.speed, startSec, onProgress }, controller.signal)
    .finally(() => signal.removeEventListener('abort', stopAudio));
}
