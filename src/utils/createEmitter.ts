export interface Emitter<Payload> {
  emit(payload: Payload): void;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (payload: Payload) => void): () => void;
}

export function createEmitter<Payload>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit(payload) {
      listeners.forEach((listener) => listener(payload));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
