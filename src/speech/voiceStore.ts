import { clamp } from 'es-toolkit/math';
import { z } from 'zod/v3';
import {
  createPersistedStore,
  type PersistedStore,
  type SettingsStorage,
} from '../stores/createPersistedStore';
import { createRangeSchema } from '../stores/createRangeSchema';
import { VOICE_QUALITIES, VOICE_SOURCES, type VoiceOption } from './voice';

export const VOICE_PREF_RANGES = {
  speed: { minimum: 0.5, maximum: 3, step: 0.1, default: 1 },
  pitch: { minimum: 0.5, maximum: 2, step: 0.1, default: 1 },
  sentencePauseMs: { minimum: 0, maximum: 2000, step: 50, default: 250 },
  paragraphPauseMs: { minimum: 0, maximum: 3000, step: 100, default: 700 },
};

export type NumericVoicePref = keyof typeof VOICE_PREF_RANGES;

const voiceOptionSchema = z.object({
  id: z.string(),
  source: z.enum(VOICE_SOURCES),
  name: z.string(),
  locale: z.string(),
  quality: z.enum(VOICE_QUALITIES).optional(),
  requiresNetwork: z.boolean().optional(),
});

export const PRONUNCIATION_LIMITS = { textLength: 300, entryCount: 500 };

const pronunciationSchema = z.object({
  written: z.string().min(1).max(PRONUNCIATION_LIMITS.textLength),
  /** Empty if `written` is skipped. */
  spoken: z.string().max(PRONUNCIATION_LIMITS.textLength),
});

export type Pronunciation = z.infer<typeof pronunciationSchema>;

const voicePrefsSchema = z.object({
  /** The selected voice of each language, by ISO 639 code. */
  voiceByLanguage: z.record(z.string(), voiceOptionSchema).catch({}),
  speed: createRangeSchema(VOICE_PREF_RANGES.speed),
  pitch: createRangeSchema(VOICE_PREF_RANGES.pitch),
  sentencePauseMs: createRangeSchema(VOICE_PREF_RANGES.sentencePauseMs),
  paragraphPauseMs: createRangeSchema(VOICE_PREF_RANGES.paragraphPauseMs),
  speaksCues: z.boolean().catch(true),
  readsPosts: z.boolean().catch(false),
  playsChime: z.boolean().catch(true),
  pronunciations: z.array(pronunciationSchema).max(PRONUNCIATION_LIMITS.entryCount).catch([]),
});

export type VoicePrefs = z.infer<typeof voicePrefsSchema>;

export function createVoiceStore(storage: SettingsStorage): PersistedStore<VoicePrefs> {
  return createPersistedStore(storage, 'voicePrefs', voicePrefsSchema);
}

/** Reads a voice that is stored as JSON. Returns null unless `value` is one. */
export function parseVoiceOption(value: unknown): VoiceOption | null {
  return voiceOptionSchema.nullable().safeParse(value).data ?? null;
}

/** Limits `speed` to its range and removes the floating-point error of repeated steps. */
export function normalizeSpeed(speed: number): number {
  const { minimum, maximum } = VOICE_PREF_RANGES.speed;
  return clamp(Number(speed.toFixed(2)), minimum, maximum);
}
