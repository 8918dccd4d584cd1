import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const LOADER_KEY = 'org.unimodules.core.AppLoader#react-native-headless';

/** Selects the app loader that keeps JavaScript running in a car after a background refresh. */
const withPlaybackAppLoader: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, LOADER_KEY);
    const attributes = {
      'android:name': LOADER_KEY,
      'android:value': 'app.earshot.mediasession.PlaybackAppLoader',
      'tools:replace': 'android:value',
    };
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: attributes }];
    return modConfig;
  });

export default withPlaybackAppLoader;
