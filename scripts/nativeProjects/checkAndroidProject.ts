import assert from 'node:assert/strict';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { assertIncludes, checkAutolinking } from './generatedProjects';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const { Manifest, Permissions, Styles } = AndroidConfig;

export async function checkAndroidProject(projectRoot: string): Promise<void> {
  checkAutolinking(projectRoot, 'android', [
    'app.earshot.mediasession.MediaSessionModule',
    'app.earshot.speechsynthesizer.SpeechSynthesizerModule',
  ]);
  // Gradle merges the manifest of each linked module into the app's.
  checkPlaybackService(await readManifest(projectRoot, 'modules/media-session/android'));

  const appManifest = await readManifest(projectRoot, 'android/app');
  checkApplication(appManifest);
  checkAppPermissions(appManifest);
  checkShareFilter(appManifest);
  await checkAccentColor(projectRoot);
}

async function checkAccentColor(projectRoot: string): Promise<void> {
  const styles = await Styles.readStylesXMLAsync({
    path: await Styles.getProjectStylesXMLPathAsync(projectRoot),
  });
  const appTheme = Styles.getStylesGroupAsObject(styles, Styles.getAppThemeGroup());
  assert.equal(appTheme?.colorAccent, '@color/colorAccent');
}

function readManifest(projectRoot: string, gradleProject: string): Promise<AndroidManifest> {
  return Manifest.readAndroidManifestAsync(
    path.join(projectRoot, gradleProject, 'src/main/AndroidManifest.xml'),
  );
}

function getNames(elements: { $: { 'android:name': string } }[] = []): string[] {
  return elements.map((element) => element.$['android:name']);
}

function checkPlaybackService(manifest: AndroidManifest): void {
  const application = manifest.manifest.application?.[0];
  const service = application?.service?.[0];
  assert.equal(service?.$['android:foregroundServiceType'], 'mediaPlayback');
  assert.equal(service.$['android:exported'], 'true');
  assertIncludes(
    getNames(service['intent-filter']?.[0]?.action),
    ['androidx.media3.session.MediaLibraryService', 'android.media.browse.MediaBrowserService'],
    "The service's intent filter",
  );
  assertIncludes(
    getNames(application?.receiver?.[0]?.['intent-filter']?.[0]?.action),
    ['android.intent.action.MEDIA_BUTTON'],
    "The receiver's intent filter",
  );
  assertIncludes(
    getNames(application?.['meta-data']),
    ['androidx.car.app.TintableAttributionIcon', 'com.google.android.gms.car.application'],
    "The module's meta-data",
  );
  assertIncludes(
    Permissions.getPermissions(manifest),
    [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.WAKE_LOCK',
    ],
    "The module's manifest",
  );
}

function checkApplication(manifest: AndroidManifest): void {
  const application = Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:usesCleartextTraffic'], 'true');
  assert.deepEqual(getNames(application.service), [], 'The app declares a second service');
  assertIncludes(
    application['meta-data']?.map((element) => element.$['android:value']),
    ['app.earshot.mediasession.PlaybackAppLoader'],
    "The app's meta-data",
  );
}

function checkAppPermissions({ manifest }: AndroidManifest): void {
  const permissions = manifest['uses-permission']?.filter(
    (element) => element.$['tools:node'] !== 'remove',
  );
  assert.deepEqual(getNames(permissions).sort(), [
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
  ]);
}

function checkShareFilter(manifest: AndroidManifest): void {
  const shareFilter = Manifest.getMainActivityOrThrow(manifest)['intent-filter']?.find((filter) =>
    getNames(filter.action).includes('android.intent.action.SEND'),
  );
  const mimeTypes = shareFilter?.data?.map((element) => element.$['android:mimeType']);
  assertIncludes(mimeTypes, ['text/plain'], 'The share filter');
}
