import { fromUnixTime } from 'date-fns/fromUnixTime';
import { z } from 'zod/v3';
import type { RawEnclosure } from '../../feeds/parsing/rawFeed';

/** Services send an id as a string or as a number. `z.union` would build an issue for each number. */
export const idSchema = z
  .custom((id) => typeof id === 'string' || Number.isSafeInteger(id))
  .transform(String);

/** A missing or malformed descriptive field becomes null, so that one item cannot stop a sync. */
export const optionalTextSchema = z
  .unknown()
  .transform((text) => (typeof text === 'string' && text !== '' ? text : null));

export const unixTimeSchema = z.coerce
  .number()
  .positive()
  .transform((seconds) => fromUnixTime(seconds))
  .pipe(z.date())
  .nullable()
  .catch(null);

/** FreshRSS replaces the ASCII forms of these characters in titles, folders and authors. */
const FULLWIDTH_PATTERN = /[＆＜＞＂＇＾＼？／，；]/g;
const CJK_PUNCTUATION = '？／，；';
const CJK_LETTER_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]/;

function restoreAscii(text: string): string {
  return text.replace(FULLWIDTH_PATTERN, (character) =>
    CJK_PUNCTUATION.includes(character) && CJK_LETTER_PATTERN.test(text)
      ? character
      : character.normalize('NFKC'),
  );
}

export const titleSchema = optionalTextSchema.transform((title) => restoreAscii(title ?? ''));

export const authorSchema = optionalTextSchema.transform((name) => name && restoreAscii(name));

/** Returns no enclosure if `url` is null. */
export function buildEnclosures(url: string | null, type: string | null): RawEnclosure[] {
  return url ? [{ url, type: type ?? undefined }] : [];
}
