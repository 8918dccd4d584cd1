import type { TransportCommand } from '../../src/car/mediaSession';
import { simulatedCar } from './simulatedCar';

const COMMANDS_BY_KEY: Partial<Record<string, TransportCommand>> = {
  MediaPlayPause: { type: 'togglePlayback' },
  MediaTrackNext: { type: 'skipToNext' },
  MediaTrackPrevious: { type: 'skipToPrevious' },
};

/** Makes the keyboard's media keys stand in for a headset's buttons. */
export function listenToMediaKeys(): void {
  window.addEventListener('keydown', ({ key }) => {
    const command = COMMANDS_BY_KEY[key];
    if (command) void simulatedCar.handleCommand(command);
  });
}
