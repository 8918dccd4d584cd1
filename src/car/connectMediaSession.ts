import { getUserMessage } from '../utils/userError';
import type { CarDependencies } from './carDependencies';
import { createListTracker } from './createListTracker';
import { createStateMirror } from './createStateMirror';
import { executeCommand } from './executeCommand';
import { searchSpokenRequest } from './searchSpokenRequest';

/** Connects playback and the library to the lock screen and to cars. It needs no mounted screen. */
export function connectMediaSession(dependencies: CarDependencies): void {
  const { database, mediaSession, notices, playback, ready } = dependencies;
  const listTracker = createListTracker(dependencies);
  const stateMirror = createStateMirror(dependencies);

  /** A car can start the app, so a request may precede the migrations and the stored queue. */
  async function serveRequest<Result>(
    operation: () => Promise<Result>,
    reportError = notices.showError,
  ): Promise<Result | null> {
    try {
      await Promise.all([ready, playback.ready]);
      return await operation();
    } catch (error) {
      reportError(error);
      mediaSession.showMessage(getUserMessage(error));
      return null;
    }
  }

  mediaSession.setDelegate({
    async handleCommand(command) {
      await serveRequest(() => executeCommand(dependencies, command), playback.announceError);
      // Android displays the expected status as soon as it sends a command. If the command changed
      // nothing, only a new state corrects that display.
      stateMirror.publishState();
    },
    async listChildren(parentId) {
      return (await serveRequest(() => listTracker.listChildren(parentId))) ?? [];
    },
    async searchItems(query) {
      return (await serveRequest(() => searchSpokenRequest(database, query))) ?? [];
    },
  });
}
