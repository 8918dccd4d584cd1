import type { SharingAdapters } from '../../src/library/createImportService';
import { createEmitter } from '../../src/utils/createEmitter';

export function createFakeSharing() {
  const { emit, subscribe } = createEmitter<void>();
  let pendingText: string | null = null;

  const adapters: SharingAdapters = {
    shareText: async () => {},
    shareReceiver: {
      subscribe,
      getSharedText: () => pendingText,
      clearSharedText() {
        pendingText = null;
      },
    },
  };

  /** Simulates another app sharing `text` with Earshot. */
  function deliverSharedText(text: string) {
    pendingText = text;
    emit();
  }

  return { ...adapters, deliverSharedText };
}
