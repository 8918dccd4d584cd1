import { z } from 'zod';
import { voicePrefsSchema } from '../speech/voiceStore';
import { settingsSchema } from '../stores/settingsStore';

/** Increase it whenever a backup gains a table, a column or a setting. */
export const BACKUP_FORMAT_VERSION = 1;

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({
  application: z.literal('earshot'),
  formatVersion: z.int(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.coerce.date(),
  rowCounts: z.record(z.string(), z.int()),
  settings: settingsSchema.omit({
    // A shared file must not redirect the app, and with it the provider keys, to another server.
    serverUrl: true,
    hasCompletedOnboarding: true,
    collapsedFolderIds: true,
  }),
  voicePrefs: voicePrefsSchema,
});

export type BackupManifest = z.infer<typeof manifestSchema>;
