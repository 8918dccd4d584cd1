import { EventEmitter } from 'node:events';

/** The event interface of Expo's modules and shared objects. */
export function createNativeEmitter() {
  const emitter = new EventEmitter();
  return {
    addListener(eventName: string, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit: (eventName: string, payload?: unknown) => emitter.emit(eventName, payload),
    removeAllListeners: () => emitter.removeAllListeners(),
  };
}
