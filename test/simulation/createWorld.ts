import { createEventLoop } from './createEventLoop';

/** The time, the chance and the network that a simulated phone is in. */
export function createWorld(seed: number) {
  let state = Math.imul(seed, 0x9e3779b9) || 1;

  /** Xorshift32, scaled to the range from `minimum` up to but excluding `maximum`. */
  function drawNumber(minimum: number, maximum: number) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return minimum + ((state >>> 0) / 2 ** 32) * (maximum - minimum);
  }

  return {
    ...createEventLoop(),
    drawNumber,
    drawBoolean: (probability: number) => drawNumber(0, 1) < probability,
    drawElement: <Element>(elements: readonly Element[]) =>
      elements[Math.floor(drawNumber(0, elements.length))]!,
    /** Whether data flows, whatever the phone reports. */
    hasSignal: true,
    /** Since when the phone reports that it is offline. */
    offlineTimeMs: null as number | null,
  };
}

export type World = ReturnType<typeof createWorld>;
