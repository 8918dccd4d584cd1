import { z } from 'zod/v3';
import type { CoreServices } from '../core/createCoreServices';
import { createPersistedStore } from '../stores/createPersistedStore';
import { UserError } from '../utils/userError';
import type { DeviceTranslator } from './deviceTranslator';
import type { LanguagePair } from './languages';

export interface ModelRegistry {
  hasModel(languages: LanguagePair): Promise<boolean>;
  /** Call it only with the user's consent. Returns false if the user cancels. */
  downloadModel(languages: LanguagePair): Promise<boolean>;
}

interface Dependencies extends Pick<CoreServices, 'networkMonitor' | 'settingsStorage'> {
  deviceTranslator: DeviceTranslator;
}

const registrySchema = z.object({ modelIds: z.array(z.string()).catch([]) });

function getModelId({ source, target }: LanguagePair): string {
  return `${source}-${target}`;
}

/**
 * The device's engine cannot list its models, so each download is recorded here. The record is
 * separate from the settings, which a backup carries to other devices.
 */
export function createModelRegistry(dependencies: Dependencies): ModelRegistry {
  const { deviceTranslator, networkMonitor, settingsStorage } = dependencies;
  const store = createPersistedStore(settingsStorage, 'translationModels', registrySchema);

  return {
    async hasModel(languages) {
      await store.hydrated;
      return store.getState().modelIds.includes(getModelId(languages));
    },
    async downloadModel(languages) {
      if (!networkMonitor.getState().isOnline) throw new UserError('Offline');
      await store.hydrated;
      const isDownloaded = await deviceTranslator.downloadModel(languages);
      if (isDownloaded) {
        store.setState(({ modelIds }) => ({ modelIds: [...modelIds, getModelId(languages)] }));
      }
      return isDownloaded;
    },
  };
}
