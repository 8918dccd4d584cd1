import { createNativeEmitter } from './createNativeEmitter';

const events = createNativeEmitter();
let bufferedEvents: [string, unknown][] | null = [];

export const PLAYBACK_TASK_KEY = 'EarshotPlayback';

export const mediaSessionModule = {
  addListener: events.addListener,
  attachPlayer: jest.fn(async () => {}),
  ensureForeground: jest.fn(async () => {}),
  waitForTimeout: jest.fn(
    (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
  ),
  resolveRequest: jest.fn(),
  notifyReady() {
    bufferedEvents?.forEach(([name, body]) => events.emit(name, body));
    bufferedEvents = null;
  },
};

/** `SessionBridge` buffers its events until `notifyReady`. An interruption bypasses it. */
export function sendSessionEvent(name: string, body: unknown) {
  if (bufferedEvents && name !== 'interruption') bufferedEvents.push([name, body]);
  else events.emit(name, body);
}

afterEach(() => {
  events.removeAllListeners();
  bufferedEvents = [];
  jest.clearAllMocks();
});
