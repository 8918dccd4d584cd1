import { createStore } from 'zustand/vanilla';
import type { MediaSession, SessionDelegate, SessionState } from '../../src/car/mediaSession';

/** Records what the app publishes, and exposes its delegate so that a test can act as a car. */
export function createFakeMediaSession() {
  let delegate: SessionDelegate;
  const publishedStates: SessionState[] = [];
  const changedParentIds: string[] = [];
  const shownMessages: string[] = [];
  const carConnection = createStore(() => ({ isConnected: false }));

  const mediaSession: MediaSession = {
    carConnection,
    setDelegate: (newDelegate) => void (delegate = newDelegate),
    setState: (state) => void publishedStates.push(state),
    notifyChildrenChanged: (parentId) => void changedParentIds.push(parentId),
    showMessage: (message) => void shownMessages.push(message),
  };

  return {
    ...mediaSession,
    carConnection,
    publishedStates,
    changedParentIds,
    shownMessages,
    getDelegate: () => delegate,
  };
}
