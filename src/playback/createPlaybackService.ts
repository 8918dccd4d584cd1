import { createItemSelector } from './createItemSelector';
import { createPassageCommands } from './createPassageCommands';
import { createPlaybackEngine } from './createPlaybackEngine';
import { createQueueCommands } from './createQueueCommands';
import { createQueueTracker } from './createQueueTracker';
import { createTransportCommands } from './createTransportCommands';
import type { PlaybackDependencies } from './engineContext';
import { pauseAtSleepDeadline, pauseOnInterruptions, restartOnChanges } from './engineTriggers';
import { persistPositions } from './persistPositions';
import type { PlaybackService } from './playbackService';
import { createPlaybackStore } from './playbackStore';
import { createSleepTimer } from './sleepTimer';

export function createPlaybackService(dependencies: PlaybackDependencies): PlaybackService {
  const store = createPlaybackStore();
  const context = { ...dependencies, store };
  const tracker = createQueueTracker(context);
  const selector = createItemSelector(context);
  const engine = createPlaybackEngine(context, tracker, selector);

  persistPositions(context);
  restartOnChanges(context, engine);
  pauseOnInterruptions(context, engine);
  pauseAtSleepDeadline(context, engine);

  return {
    store,
    ready: tracker.waitUntilCurrent().catch(dependencies.notices.showError),
    setSleepTimer: (duration) => store.setState({ sleepTimer: createSleepTimer(duration) }),
    ...createQueueCommands(context, tracker, engine, selector),
    ...createTransportCommands(context, tracker, engine),
    ...createPassageCommands(context, engine),
  };
}
