import type { SharingAdapters } from '../../src/library/createImportService';

const SHARE_NAME = 'share';

function setShareParameter(text: string | null): void {
  const url = new URL(window.location.href);
  if (text === null) url.searchParams.delete(SHARE_NAME);
  else url.searchParams.set(SHARE_NAME, text);
  window.history.replaceState(null, '', url);
}

/**
 * `?share=TEXT` stands in for a share that starts the app, and
 * `dispatchEvent(new CustomEvent('share', { detail: TEXT }))` for one that arrives while it runs.
 */
export const browserSharing: SharingAdapters = {
  shareText: async (text) => window.prompt('Share', text),

  shareReceiver: {
    getSharedText: () => new URL(window.location.href).searchParams.get(SHARE_NAME),
    clearSharedText: () => setShareParameter(null),
    subscribe(listener) {
      function handleEvent(event: Event): void {
        if (event instanceof CustomEvent) setShareParameter(String(event.detail));
        listener();
      }

      window.addEventListener(SHARE_NAME, handleEvent);
      return () => window.removeEventListener(SHARE_NAME, handleEvent);
    },
  },
};
