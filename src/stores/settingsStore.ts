import { z } from 'zod/v3';
import {
  createPersistedStore,
  type PersistedStore,
  type SettingsStorage,
} from './createPersistedStore';
import { createRangeSchema } from './createRangeSchema';
import { markDeviceOnly, markRowIds } from './fieldRoles';

/** The font size of an article's body, in dp. */
export const TEXT_SIZE_RANGE = { minimum: 15, maximum: 28, default: 19 };

export const COMMUTE_MINUTE_RANGE = { minimum: 5, maximum: 180, step: 5, default: 30 };

/** The `serverUrl` of a user whose choice was lost. No request is sent until they choose again. */
export const UNKNOWN_SERVER_URL = '';

const minuteOfDaySchema = z
  .number()
  .int()
  .min(0)
  .lt(24 * 60);

export const settingsSchema = z.object({
  hasCompletedOnboarding: markDeviceOnly(z.boolean().catch(false)),
  /** The result of a resumed OPML import, until the user dismisses it. */
  resumedImportReport: markDeviceOnly(
    z
      .object({ failedTitles: z.array(z.string()) })
      .nullable()
      .catch(null),
  ),
  theme: z.enum(['system', 'light', 'dark', 'amoled']).catch('system'),
  textSize: createRangeSchema(TEXT_SIZE_RANGE),
  typeface: z.enum(['serif', 'sans', 'system']).catch('serif'),
  lineSpacing: z.enum(['tight', 'normal', 'open']).catch('normal'),
  homeLayout: z.enum(['magazine', 'standard', 'compact']).catch('magazine'),
  isOldestFirst: z.boolean().catch(false),
  marksReadOnScroll: z.boolean().catch(false),
  commuteMinutes: createRangeSchema(COMMUTE_MINUTE_RANGE),
  commuteView: z.enum(['unread', 'saved']).catch('unread'),
  /** Narrows the `unread` view. The folder may have been deleted. */
  commuteFolderId: markRowIds(z.number().int().nullable().catch(null)),
  commuteEndsWithEpisode: z.boolean().catch(false),
  collapsedFolderIds: markRowIds(z.array(z.number().int()).catch([])),
  /** Null keeps articles indefinitely, and so is the safe replacement of an invalid value. */
  retentionDays: z.number().int().positive().nullable().default(90).catch(null),
  /**
   * Null uses the address that the app was built with. A backup file must not redirect the app, and
   * with it the provider keys, to another server.
   */
  serverUrl: markDeviceOnly(z.string().nullable().default(null).catch(UNKNOWN_SERVER_URL)),

  notificationsEnabled: z.boolean().catch(false),
  quietHoursEnabled: z.boolean().catch(true),
  quietStartMinute: minuteOfDaySchema.catch(22 * 60),
  quietEndMinute: minuteOfDaySchema.catch(7 * 60),

  translateMode: z.enum(['device', 'online']).catch('device'),
  /** Null uses the device's language. */
  targetLang: z.string().nullable().catch(null),

  downloadOnWifiOnly: z.boolean().catch(true),
  deletePlayedDownloads: z.boolean().catch(true),
  /** Whether a headset's or a car's next and previous buttons seek within the current item. */
  skipButtonsSeek: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The defaults would delete articles, and contact a server, against a choice that may be lost. */
const FALLBACK_SETTINGS: Partial<Settings> = {
  hasCompletedOnboarding: true,
  retentionDays: null,
  serverUrl: UNKNOWN_SERVER_URL,
};

const EMPTY_STORED_STATE = JSON.stringify({ state: {}, version: 0 });

/**
 * Missing settings mean a first launch only if `isLibraryEmpty`: Android's storage deletes its own
 * file when it finds it corrupt.
 */
export function createSettingsStore(
  storage: SettingsStorage,
  isLibraryEmpty: () => Promise<boolean>,
): PersistedStore<Settings> {
  const checkedStorage: SettingsStorage = {
    async getItem(name) {
      const storedState = await storage.getItem(name);
      if (storedState !== null) return storedState;
      if (!(await isLibraryEmpty())) throw new Error(`The stored item "${name}" is missing`);
      await storage.setItem(name, EMPTY_STORED_STATE);
      return EMPTY_STORED_STATE;
    },
    setItem: (name, value) => storage.setItem(name, value),
    removeItem: (name) => storage.removeItem(name),
  };
  return createPersistedStore(checkedStorage, 'settings', settingsSchema, FALLBACK_SETTINGS);
}
