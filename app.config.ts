import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.earshot.reader';
const BRAND_COLOR = '#A5501C';

const isCarPlayEnabled = process.env.EARSHOT_CARPLAY === '1';

const config: ExpoConfig = {
  name: 'Earshot',
  slug: 'earshot',
  scheme: 'earshot',
  version,
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Expo's template or its packages request these, and Earshot uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      // Many feeds and episodes are http only. iOS ignores this key if a narrower one is present.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription:
        'Earshot connects to feeds and servers that you host on your own network.',
      UIBackgroundModes: ['audio'],
    },
  },
  plugins: [
    // Mods run in reverse order, so these come first in order to edit the packages' output.
    ...(isCarPlayEnabled ? ['./plugins/withCarPlay'] : []),
    ['./plugins/withAccentColor', { light: BRAND_COLOR, dark: '#E39A5B' }],
    './plugins/withHeadlessLaunch',
    './plugins/withPlaybackAppLoader',
    './plugins/withoutPushEntitlement',
    [
      'expo-audio',
      // The media-session module provides the playback service.
      { enableBackgroundPlayback: false, microphonePermission: false, recordAudioAndroid: false },
    ],
    'expo-background-task',
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: true }, ios: { enableSceneSupport: true } },
    ],
    // The interface is English, and its swipes and drag handles assume a left-to-right layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        ios: {
          enabled: true,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: '#FAF7F2',
        dark: { backgroundColor: '#16140F' },
      },
    ],
  ],
};

export default config;
