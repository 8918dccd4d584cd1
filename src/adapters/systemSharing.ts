import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking, Share } from 'react-native';
import type { SharingAdapters } from '../library/createImportService';

export const systemSharing: SharingAdapters = {
  // On Android, expo-sharing sends only files.
  shareText: (message) => Share.share({ message }),

  shareReceiver: {
    getSharedText() {
      const payloads = getSharedPayloads();
      const payload = payloads.find(({ shareType }) => shareType === 'url') ?? payloads[0];
      return payload?.value ?? null;
    },
    clearSharedText: clearSharedPayloads,
    subscribe(listener) {
      const subscriptions = [
        Linking.addEventListener('url', listener),
        AppState.addEventListener('change', listener),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  },
};
