import { createNativeEmitter } from './createNativeEmitter';

const events = createNativeEmitter();
let currentType = 'WIFI';

export const NetworkStateType = { WIFI: 'WIFI', ETHERNET: 'ETHERNET' };

/** A local network is connected but does not reach the internet. */
function getState() {
  return { type: currentType, isConnected: currentType !== 'NONE', isInternetReachable: false };
}

export const getNetworkStateAsync = async () => getState();
export const addNetworkStateListener = (listener) => events.addListener('change', listener);

/** NetworkModule.kt has no `onBlockedStatusChanged`, so the end of a block sends no event. */
export function changeNetwork(type: string, { sendsEvent = true } = {}) {
  currentType = type;
  if (sendsEvent) events.emit('change', getState());
}

afterEach(() => {
  events.removeAllListeners();
  currentType = 'WIFI';
});
