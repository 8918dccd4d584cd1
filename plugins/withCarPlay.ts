import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';
import { z } from 'zod';

const CARPLAY_SCENE = {
  UISceneClassName: 'CPTemplateApplicationScene',
  UISceneConfigurationName: 'CarPlay',
  UISceneDelegateClassName: 'EarshotCarPlaySceneDelegate',
};

const INTENT_ROUTING = `internal import EarshotMediaSession
import Intents

extension AppDelegate {
  @objc(application:handlerForIntent:)
  func application(_ application: UIApplication, handlerFor intent: INIntent) -> Any? {
    return intent is INPlayMediaIntent ? PlayMediaIntentHandler() : nil
  }
}`;

const sceneManifestSchema = z.object({ UISceneConfigurations: z.record(z.string(), z.json()) });

const withCarPlayScene: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    const windowManifest = infoPlist.UIApplicationSceneManifest;
    // On an iPad, multiple scenes would allow a second window and so a second React root.
    infoPlist['UIApplicationSceneManifest~ipad'] = windowManifest;
    infoPlist.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        ...sceneManifestSchema.parse(windowManifest).UISceneConfigurations,
        CPTemplateApplicationSceneSessionRoleApplication: [CARPLAY_SCENE],
      },
    };
    return modConfig;
  });

const withEntitlements: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.carplay-audio'] = true;
    modConfig.modResults['com.apple.developer.siri'] = true;
    return modConfig;
  });

const withSiriDeclarations: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      INIntentsSupported: ['INPlayMediaIntent'],
      INSupportedMediaCategories: ['INMediaCategoryGeneral', 'INMediaCategoryPodcasts'],
      NSSiriUsageDescription: 'Ask Siri to play news or a podcast from your sources.',
    });
    return modConfig;
  });

const withIntentRouting: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: INTENT_ROUTING,
      anchor: /^import ReactAppDependencyProvider/,
      offset: 1,
      tag: 'earshot-intent-routing',
      comment: '//',
    }).contents;
    return modConfig;
  });

/** Adds CarPlay and Siri. Signing then needs Apple's grant of the CarPlay audio entitlement. */
const withCarPlay: ConfigPlugin = (config) =>
  withPlugins(config, [
    withCarPlayScene,
    withEntitlements,
    withSiriDeclarations,
    withIntentRouting,
  ]);

export default withCarPlay;
