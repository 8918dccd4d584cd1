import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MediaSession, SessionDelegate, SessionState } from '../../src/car/mediaSession';
import { IDLE_STATE } from '../../src/car/sessionState';
import { createEmitter, type Emitter } from '../../src/utils/createEmitter';

interface DisplayState {
  session: SessionState;
  receivedAt: number;
  message: string | null;
}

/** The car's side of a `MediaSession`. It knows only what the app sends through `mediaSession`. */
interface SimulatedCar extends Pick<SessionDelegate, 'handleCommand' | 'listChildren'> {
  mediaSession: MediaSession;
  store: StoreApi<DisplayState>;
  changedParentIds: Emitter<string>;
}

function createSimulatedCar(): SimulatedCar {
  const store = createStore<DisplayState>(() => ({
    session: IDLE_STATE,
    receivedAt: 0,
    message: null,
  }));
  const changedParentIds = createEmitter<string>();
  const { promise: delegate, resolve: setDelegate } = Promise.withResolvers<SessionDelegate>();

  return {
    store,
    changedParentIds,
    mediaSession: {
      carConnection: createStore(() => ({ isConnected: true })),
      setDelegate,
      setState: (session) => store.setState({ session, receivedAt: Date.now() }),
      notifyChildrenChanged: changedParentIds.emit,
      showMessage: (message) => store.setState({ message }),
    },
    async handleCommand(command) {
      store.setState({ message: null });
      await (await delegate).handleCommand(command);
    },
    listChildren: async (parentId) => (await delegate).listChildren(parentId),
  };
}

export const simulatedCar = createSimulatedCar();
