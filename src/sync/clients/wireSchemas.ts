import { fromUnixTime } from 'date-fns/fromUnixTime';
import { z } from 'zod/v3';
import type { RawEnclosure } from '../../feeds/parsing/rawFeed';

// Each schema has a single effect, because zod's overhead for one exceeds the time of its function.

/** Services send an id as a string or as a number. `z.union` would build an issue for each number. */
export const idSchema = z.unknown().transform((id, context) => {
  if (typeof id === 'string' || Number.isSafeInteger(id)) return String(id);
  context.addIssue({ code: 'custom', message: 'Expected a string or a safe integer', fatal: true });
  return z.NEVER;
});

function readOptionalText(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}

/** A missing or malformed descriptive field becomes null, so that one item cannot stop a sync. */
export const optionalTextSchema = z.unknown().transform(readOptionalText);

export const unixTimeSchema = z.unknown().transform((seconds) => {
  const date = fromUnixTime(Number(seconds));
  return date.getTime() > 0 ? date : null;
});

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

function readName(value: unknown): string {
  return restoreAscii(readOptionalText(value) ?? '');
}

export const titleSchema = z.unknown().transform(readName);
export const authorSchema = z.unknown().transform((author) => readName(author) || null);

/** Returns no enclosure if `url` is null. */
export function buildEnclosures(url: string | null, type: string | null): RawEnclosure[] {
  return url ? [{ url, type: type ?? undefined }] : [];
}
