import { decodeHTMLStrict } from 'entities';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod/v3';
import { parseTimestamp } from '../../feeds/parsing/parseDuration';

/** A timed piece of a transcript, from one word to several sentences. */
export interface Cue {
  startSec: number;
  endSec: number;
  /** Null if the cue names none, as when the previous speaker continues. */
  speaker: string | null;
  text: string;
}

const secondsSchema = z.union([z.number(), z.string().transform(parseTimestamp)]).pipe(z.number());
/** The JSON transcript format of Podcasting 2.0. */
const transcriptSchema = z.object({
  segments: z.array(
    z.object({
      startTime: secondsSchema.nullish(),
      endTime: secondsSchema.nullish(),
      speaker: z.union([z.string(), z.number().transform((index) => `Speaker ${index}`)]).nullish(),
      body: z.string().nullish(),
    }),
  ),
});

/** Publishers also omit the hours and the minutes, which neither format allows. */
const TIMING_PATTERN = /^([\d:.,]{1,20})\s*-->\s*([\d:.,]{1,20})/;
const VOICE_TAG_PATTERN = /<v(?:\.[^\s<>]*)?\s([^<>]*)>/;
/** WebVTT's and SubRip's tags, and the position codes of SubRip editors. */
const MARKUP_PATTERN = /<\/?[a-z\d][^<>]*>|\{\\[^{}]*\}/gi;
/** Up to four capitalized words or numbers before a colon, as in "Dr. Ada King:" or "Speaker 2:". */
const SPEAKER_PREFIX_PATTERN =
  /^(\p{Lu}[\p{L}\d_.'’-]{0,30}(?: [\p{Lu}\d][\p{L}\d_.'’-]{0,30}){0,3}):(?:\s|$)/u;

/** Parses WebVTT, SubRip or JSON, in order of time. Returns no cue for any other `text`. */
export function parseCues(text: string): Cue[] {
  const cues = text.trimStart().startsWith('{') ? parseJsonCues(text) : parseSubtitleCues(text);
  return cues
    .filter((cue) => cue.text !== '' && Number.isFinite(cue.startSec + cue.endSec))
    .sort((first, second) => first.startSec - second.startSec);
}

function normalizeText(text: string): string {
  return decodeHTMLStrict(text.replace(MARKUP_PATTERN, ''))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function normalizeSpeaker(name: string | null | undefined): string | null {
  return name ? normalizeText(name.replaceAll('_', ' ')) || null : null;
}

function parseJsonCues(json: string): Cue[] {
  const [, transcript] = attempt(() => transcriptSchema.parse(JSON.parse(json)));
  const segments = transcript?.segments ?? [];
  if (!segments.some(({ startTime }) => typeof startTime === 'number')) return [];
  const cues: Cue[] = [];
  for (const { startTime, endTime, speaker, body } of segments) {
    // An aligner leaves a word that it cannot place, such as a number, without times.
    const startSec = startTime ?? cues.at(-1)?.endSec ?? 0;
    cues.push({
      startSec,
      endSec: endTime ?? startSec,
      speaker: normalizeSpeaker(speaker),
      text: normalizeText(body ?? ''),
    });
  }
  return cues;
}

/** In both formats, a cue's text is the lines between its timing and the next empty line. */
function parseSubtitleCues(text: string): Cue[] {
  const lines = text.split(/\r*\n|\r/).map((line) => line.trim());
  const hasVoiceTags = VOICE_TAG_PATTERN.test(text);
  return lines.flatMap((line, index) => {
    const [, start, end] = TIMING_PATTERN.exec(line) ?? [];
    if (!start || !end) return [];
    let endIndex = index + 1;
    while (isCueText(lines, endIndex)) endIndex += 1;
    const payload = lines.slice(index + 1, endIndex).join(' ');
    return {
      startSec: parseTimestamp(start),
      endSec: parseTimestamp(end),
      ...parsePayload(payload, hasVoiceTags),
    };
  });
}

/** Some files have no empty line before the next cue's number or timing. */
function isCueText(lines: string[], index: number): boolean {
  const line = lines[index] ?? '';
  const isCueNumber = /^\d+$/.test(line) && TIMING_PATTERN.test(lines[index + 1] ?? '');
  return line !== '' && !isCueNumber && !TIMING_PATTERN.test(line);
}

function parsePayload(payload: string, hasVoiceTags: boolean): Pick<Cue, 'speaker' | 'text'> {
  const text = normalizeText(payload);
  if (hasVoiceTags) {
    return { speaker: normalizeSpeaker(VOICE_TAG_PATTERN.exec(payload)?.[1]), text };
  }
  const [prefix = '', name] = SPEAKER_PREFIX_PATTERN.exec(text) ?? [];
  return { speaker: normalizeSpeaker(name), text: text.slice(prefix.length) };
}
