import type { CoreServices } from '../core/createCoreServices';
import { pendingRestores } from '../database/schema';
import type { SpeechService } from '../speech/createSpeechService';
import { manifestSchema } from './backupFormat';

export interface RestoreTargets extends Pick<
  CoreServices,
  'database' | 'secretStore' | 'settingsStore'
> {
  speech: Pick<SpeechService, 'voiceStore'>;
}

/** Applies a committed restore's settings and deletes the replaced passwords. It is idempotent. */
export async function finishRestore(targets: RestoreTargets): Promise<void> {
  const { database, secretStore, settingsStore, speech } = targets;
  const restores = await database.select().from(pendingRestores);
  if (restores.length === 0) return;

  await Promise.all([settingsStore.hydrated, speech.voiceStore.hydrated]);
  for (const { manifest, secretRefs } of restores) {
    const { settings, voicePrefs } = manifestSchema.parse(manifest);
    // A persisted store's `setState` returns the promise of its write.
    await settingsStore.setState(settings);
    await speech.voiceStore.setState(voicePrefs);
    await Promise.all(secretRefs.map((secretRef) => secretStore.deleteSecret(secretRef)));
  }
  await database.delete(pendingRestores);
}
