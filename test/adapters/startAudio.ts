import { createPhoneAudioPlayer } from '../../src/adapters/createPhoneAudioPlayer';
import { createAudioPlayer } from '../fakes/native/expoAudio';
import { flushPromises } from '../support/createListener';

/** Starts the 60 s source `first`, and lets it load. */
export async function startAudio(firstRequest = {}, { finishesLoading = true } = {}) {
  const audioPlayer = createPhoneAudioPlayer();
  const player = createAudioPlayer.mock.results.at(-1)!.value;
  const onSettled = jest.fn();
  let controller = new AbortController();

  async function playAudio(request = {}) {
    if (controller.signal.aborted) controller = new AbortController();
    const result = audioPlayer.playAudio({ uri: 'first', speed: 1, ...request }, controller.signal);
    result.then(onSettled, onSettled);
    await flushPromises();
  }

  await playAudio(firstRequest);
  if (finishesLoading) await player.native.finishLoading();
  return {
    player,
    native: player.native,
    onSettled,
    playAudio,
    stopAudio: () => controller.abort(),
  };
}
