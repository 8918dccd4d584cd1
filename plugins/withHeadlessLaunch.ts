import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// In a debug build the development launcher selects the bundle, so the host must wait for it.
const START_HOST = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif`;

/**
 * Starts JavaScript when the iOS app launches. By default it starts only with a window, which a
 * launch by CarPlay, Siri or a background task does not have.
 */
const withHeadlessLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: START_HOST,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: 'earshot-headless-launch',
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withHeadlessLaunch;
