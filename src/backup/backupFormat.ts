import { z } from 'zod/v3';

/** The version of the file's layout. A new table, column or setting does not change it. */
export const BACKUP_FORMAT_VERSION = 2;

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({
  application: z.literal('earshot'),
  formatVersion: z.number().int(),
});

const storeStateSchema = z.record(z.string(), z.unknown());

const contentSchema = manifestHeaderSchema.extend({
  createdAt: z.coerce.date(),
  rowCounts: z.record(z.string().regex(/^\w+$/), z.number().int()),
});

const version1Schema = contentSchema
  .extend({ formatVersion: z.literal(1), settings: storeStateSchema, voicePrefs: storeStateSchema })
  .transform(({ settings, voicePrefs, ...content }) => ({
    ...content,
    schemaVersion: 3,
    preferences: { settings, voicePrefs },
  }));

const version2Schema = contentSchema.extend({
  formatVersion: z.literal(2),
  /** The count of migrations that the library had. */
  schemaVersion: z.number().int().positive(),
  preferences: z.record(z.string(), storeStateSchema),
});

export const manifestSchema = z.union([version1Schema, version2Schema]);

export type BackupManifest = z.infer<typeof manifestSchema>;
