export interface AudioProgress {
  positionSec: number;
  /** Null until the player knows it. */
  durationSec: number | null;
  isBuffering: boolean;
}

export interface AudioRequest {
  uri: string;
  speed: number;
  /** Without it, audio that was stopped starts again from its beginning. */
  startSec?: number;
  onProgress?: (progress: AudioProgress) => void;
}

/**
 * `began` and `ended` enclose a call or a navigation prompt. `lost` has no end: headphones were
 * disconnected, or another app started to play.
 */
export type Interruption = 'began' | 'ended' | 'lost';

/** The app's only audio output, for clips of speech, silence and episodes. */
export interface AudioPlayer {
  /** Obtains the right to play in the background. Await it before the first sound after a pause. */
  activateSession(): Promise<void>;
  /**
   * Resolves when the audio has ended or `signal` has stopped it, and rejects if it cannot play.
   * The previous call must have settled or been aborted.
   */
  playAudio(request: AudioRequest, signal: AbortSignal): Promise<void>;
  addInterruptionListener(listener: (interruption: Interruption) => void): void;
}
