import { sumBy } from 'es-toolkit/math';
import type { listLinks, TextBlock } from '../../../articles/blocks';
import type { Sentence } from '../../listSentences';
import type { Patterns } from '../lexicons/getPatterns';

/** A sentence with the evidence for and against its being a promotion. */
export interface Candidate {
  sentence: Sentence;
  /** From `normalizeText`. */
  text: string;
  block: TextBlock;
  /** Those that overlap the sentence. */
  links: ReturnType<typeof listLinks>;
  position: 'opening' | 'body' | 'closing';
  /** Whether emphasis, a bracket or an arrow distinguishes its paragraph from the story. */
  isSetApart: boolean;
  linksToPublisher: boolean;
  /** False if `isPublisherSubject`, because the name is then no evidence. */
  namesPublisher: boolean;
  /** Whether the story is about its publisher. */
  isPublisherSubject: boolean;
  /** Whether it has an e-mail address at the publisher's host. */
  hasPublisherAddress: boolean;
  /** Whether the story closes with a sales pitch, after this sentence. */
  precedesPitch: boolean;
  patterns: Patterns;
  /** The cache of `hasPhrase`. */
  matchByKind: Partial<Record<keyof Patterns, boolean>>;
}

/** The sentences of one block. */
export type Sentences = [Candidate, ...Candidate[]];

export function hasPhrase(candidate: Candidate, kind: keyof Patterns): boolean {
  return (candidate.matchByKind[kind] ??= candidate.patterns[kind].test(candidate.text));
}

export function isQuestion({ text }: Candidate): boolean {
  return text.endsWith('?');
}

export function measureLength(candidates: Candidate[]): number {
  return sumBy(candidates, ({ text }) => text.length);
}
