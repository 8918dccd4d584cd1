import { AppRegistry } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { mediaSessionModule, PLAYBACK_TASK_KEY } from '../../modules/media-session';
import type { MediaSession, SessionDelegate } from '../car/mediaSession';
import { reloadNetworkState } from './deviceNetworkMonitor';

function setDelegate(delegate: SessionDelegate): void {
  mediaSessionModule.addListener('transportCommand', delegate.handleCommand);
  mediaSessionModule.addListener('browseRequest', async (request) => {
    // A car that binds to the service ends Android's block on an idle app's network access.
    void reloadNetworkState();
    const items = await (request.type === 'children'
      ? delegate.listChildren(request.parentId)
      : delegate.searchItems(request.query));
    mediaSessionModule.resolveRequest(request.requestId, items);
  });
  mediaSessionModule.notifyReady();
}

export function createSystemMediaSession(): MediaSession {
  // In the background, Android runs JavaScript timers only while a headless task is pending. This
  // task never resolves; the native service ends it.
  AppRegistry.registerHeadlessTask(PLAYBACK_TASK_KEY, () => () => new Promise(() => {}));

  const carConnection = createStore(() => ({ isConnected: false }));
  mediaSessionModule.addListener('carConnection', (state) => carConnection.setState(state));
  carConnection.subscribe(reloadNetworkState);

  return {
    carConnection,
    setDelegate,
    setState: (state) => mediaSessionModule.setState(state),
    notifyChildrenChanged: (parentId) => mediaSessionModule.notifyChildrenChanged(parentId),
    showMessage: (message) => mediaSessionModule.showMessage(message),
  };
}
