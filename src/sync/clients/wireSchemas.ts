import { fromUnixTime } from 'date-fns/fromUnixTime';
import { z } from 'zod';

/** Services send an id as a string or as a number. */
export const idSchema = z.union([z.string(), z.int()]).transform(String);

/** A missing or malformed descriptive field becomes null, so that one item cannot stop a sync. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .catch(null)
  .transform((text) => text || null);

export const unixTimeSchema = z.coerce
  .number()
  .positive()
  .transform((seconds) => fromUnixTime(seconds))
  .pipe(z.date())
  .nullable()
  .catch(null);

/** FreshRSS replaces these ASCII characters in titles with their fullwidth forms. */
const FULLWIDTH_PATTERN = /[＆＜＞＂＇＾＼]/g;

export const titleSchema = optionalTextSchema.transform(
  (title) => title?.replace(FULLWIDTH_PATTERN, (character) => character.normalize('NFKC')) ?? '',
);
