import { z } from 'zod';
import {
  createPersistedStore,
  type PersistedStore,
  type SettingsStorage,
} from './createPersistedStore';
import { createRangeSchema } from './createRangeSchema';
import { markDeviceOnly, markRowIds } from './fieldRoles';

/** The font size of an article's body, in dp. */
export const TEXT_SIZE_RANGE = { minimum: 15, maximum: 28, default: 19 };

export const COMMUTE_MINUTE_RANGE = { minimum: 5, maximum: 180, default: 30 };

const minuteOfDaySchema = z
  .int()
  .min(0)
  .lt(24 * 60);

export const settingsSchema = z.object({
  hasCompletedOnboarding: markDeviceOnly(z.boolean().catch(false)),
  theme: z.enum(['system', 'light', 'dark', 'amoled']).catch('system'),
  textSize: createRangeSchema(TEXT_SIZE_RANGE),
  commuteMinutes: createRangeSchema(COMMUTE_MINUTE_RANGE),
  collapsedFolderIds: markRowIds(z.array(z.int()).catch([])),
  /** Null keeps articles indefinitely. */
  retentionDays: z.int().positive().nullable().catch(90),
  /**
   * Null uses the address that the app was built with. A backup file must not redirect the app, and
   * with it the provider keys, to another server.
   */
  serverUrl: markDeviceOnly(z.string().nullable().catch(null)),

  notificationsEnabled: z.boolean().catch(false),
  quietHoursEnabled: z.boolean().catch(true),
  quietStartMinute: minuteOfDaySchema.catch(22 * 60),
  quietEndMinute: minuteOfDaySchema.catch(7 * 60),

  translateMode: z.enum(['device', 'online']).catch('device'),
  /** Null uses the device's language. */
  targetLang: z.string().nullable().catch(null),

  downloadOnWifiOnly: z.boolean().catch(true),
  deletePlayedDownloads: z.boolean().catch(true),
  /** Whether a headset's or a car's next and previous buttons seek during an episode. */
  skipButtonsSeek: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createSettingsStore(storage: SettingsStorage): PersistedStore<Settings> {
  return createPersistedStore(storage, 'settings', settingsSchema);
}
