import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { type BuildOptions, checkAutolinking } from './generatedProjects';

const INFO_PLIST = 'Earshot/Info.plist';
const ENTITLEMENTS = 'Earshot/Earshot.entitlements';
const APP_DELEGATE = 'Earshot/AppDelegate.swift';

/** Text to look for, by path within ios/. */
type Declarations = Record<string, string[]>;

const REQUIRED_DECLARATIONS: Declarations = {
  [INFO_PLIST]: [
    '<string>audio</string>',
    '<string>processing</string>',
    'BGTaskSchedulerPermittedIdentifiers',
    'EXExpoAppSceneDelegate',
    'NSAllowsArbitraryLoads',
    'NSLocalNetworkUsageDescription',
  ],
  [ENTITLEMENTS]: ['com.apple.security.application-groups'],
  [APP_DELEGATE]: ['initializeReactHost'],
  'expo-sharing-extension/Info.plist': ['NSExtensionActivationSupportsWebURLWithMaxCount'],
};

const FORBIDDEN_DECLARATIONS: Declarations = {
  [INFO_PLIST]: [
    'NSAllowsLocalNetworking',
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
  ],
  [ENTITLEMENTS]: ['aps-environment'],
};

const CARPLAY_DECLARATIONS: Declarations = {
  [INFO_PLIST]: ['EarshotCarPlaySceneDelegate', 'INPlayMediaIntent', 'NSSiriUsageDescription'],
  [ENTITLEMENTS]: ['com.apple.developer.carplay-audio', 'com.apple.developer.siri'],
  [APP_DELEGATE]: ['PlayMediaIntentHandler'],
};

export function checkIosProject(projectRoot: string, { isCarPlayEnabled }: BuildOptions): void {
  checkAutolinking(projectRoot, 'apple', ['MediaSessionModule']);
  checkDeclarations(projectRoot, REQUIRED_DECLARATIONS, true);
  checkDeclarations(projectRoot, FORBIDDEN_DECLARATIONS, false);
  checkDeclarations(projectRoot, CARPLAY_DECLARATIONS, isCarPlayEnabled);
}

function checkDeclarations(
  projectRoot: string,
  declarations: Declarations,
  isExpected: boolean,
): void {
  for (const [filePath, values] of Object.entries(declarations)) {
    const contents = readFileSync(path.join(projectRoot, 'ios', filePath), 'utf8');
    for (const value of values) {
      const message = `${filePath} ${isExpected ? 'lacks' : 'must not contain'} ${value}`;
      assert(contents.includes(value) === isExpected, message);
    }
  }
}
