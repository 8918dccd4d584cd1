import type { MediaSession, SessionDelegate, SessionState } from '../../src/car/mediaSession';

/** Records what the app publishes, and exposes its delegate so that a test can act as a car. */
export function createFakeMediaSession() {
  let delegate: SessionDelegate;
  const publishedStates: SessionState[] = [];
  const changedParentIds: string[] = [];
  const shownMessages: string[] = [];

  const mediaSession: MediaSession = {
    setDelegate: (newDelegate) => void (delegate = newDelegate),
    setState: (state) => void publishedStates.push(state),
    notifyChildrenChanged: (parentId) => void changedParentIds.push(parentId),
    showMessage: (message) => void shownMessages.push(message),
  };

  return {
    ...mediaSession,
    publishedStates,
    changedParentIds,
    shownMessages,
    getDelegate: () => delegate,
  };
}
