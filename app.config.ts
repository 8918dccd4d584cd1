import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.earshot.reader';

const config: ExpoConfig = {
  name: 'Earshot',
  slug: 'earshot',
  scheme: 'earshot',
  version,
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#A5501C',
    },
  },
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  plugins: [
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
