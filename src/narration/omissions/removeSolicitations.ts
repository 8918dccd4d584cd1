import { dropRightWhile, takeWhile } from 'es-toolkit/array';
import type { TextBlock } from '../../articles/blocks';
import { buildComparisonKey } from '../buildComparisonKey';
import type { Sentence } from '../listSentences';
import { getQuoteId, isHeading, isInList, type SpokenParagraph } from './paragraphs';
import {
  CLOSING_REQUEST_PATTERN,
  CONTACT_REQUEST_PATTERN,
  IMPERATIVE_PATTERN,
  LINK_REQUEST_PATTERN,
  listClauses,
  READER_PATTERN,
  SELLER_PATTERN,
  URGENCY_PATTERN,
} from './solicitationPatterns';

interface SentenceContext {
  block: TextBlock;
  host: string;
  /** Whether `block` is one of the story's last paragraphs. */
  isClosing: boolean;
}

const CLOSING_PARAGRAPH_COUNT = 3;
/** In a shorter story, the request may be the point. */
const MIN_BODY_PARAGRAPH_COUNT = 5;
const MAX_PITCH_PARAGRAPH_COUNT = 3;
const MAX_BUTTON_LENGTH = 70;
/** A sentence that starts so after a request describes what it offers. */
const PRONOUN_PATTERN = /^(?:Its?|They)\b/;
/** A shorter label of a host, such as "blog" or "co", is part of many words. */
const MIN_HOST_LABEL_LENGTH = 5;

/**
 * Removes the sentences that ask the reader to click, call or buy, and the sales pitch around one that
 * closes the story. `host` is that of the publisher's site.
 */
export function removeSolicitations(
  paragraphs: SpokenParagraph[],
  host: string,
): SpokenParagraph[] {
  const closingIndex = Math.max(
    MIN_BODY_PARAGRAPH_COUNT,
    paragraphs.length - CLOSING_PARAGRAPH_COUNT,
  );
  const remaining: SpokenParagraph[] = [];
  for (const [index, paragraph] of paragraphs.entries()) {
    const context = { block: paragraph.block, host, isClosing: index >= closingIndex };
    let sentences: Sentence[] = [];
    let isRemoved = false;
    for (const sentence of paragraph.sentences) {
      isRemoved &&= context.isClosing && PRONOUN_PATTERN.test(sentence.text);
      isRemoved ||= isSolicitation(sentence, context) && !isQuoted(sentence, paragraph.block);
      if (isRemoved) {
        // "Need a plumber?" is asked only for the request to answer it.
        sentences = dropRightWhile(sentences, ({ text }) => text.endsWith('?'));
      } else {
        sentences.push(sentence);
      }
    }
    if (sentences.length > 0) remaining.push({ ...paragraph, sentences });
    if (context.isClosing && sentences.length < paragraph.sentences.length) {
      remaining.push(...removePitch(remaining.splice(-MAX_PITCH_PARAGRAPH_COUNT), host));
    }
  }
  return remaining.length > 0 ? remaining : paragraphs;
}

function isSolicitation(sentence: Sentence, { block, host, isClosing }: SentenceContext): boolean {
  const { text } = sentence;
  const clauses = listClauses(text);
  const hasClause = (pattern: RegExp): boolean => clauses.some((clause) => pattern.test(clause));
  if (hasClause(CONTACT_REQUEST_PATTERN)) return true;
  const urls = listUrls(sentence, block);
  if ((urls.length > 0 || isButton(block)) && hasClause(LINK_REQUEST_PATTERN)) return true;
  if (isInList(block)) return false;
  if (isClosing && CLOSING_REQUEST_PATTERN.test(text)) return true;
  if (!hasClause(IMPERATIVE_PATTERN)) return false;
  // A request that does not serve the publisher, such as to call a helpline, is the author's advice.
  const isUrgent = URGENCY_PATTERN.test(text);
  const linksToPublisher = host !== '' && urls.some((url) => url.includes(host));
  const servesPublisher = linksToPublisher || namesPublisher(isUrgent ? block.text : text, host);
  return (
    servesPublisher && (isClosing || isUrgent || (linksToPublisher && namesPublisher(text, host)))
  );
}

/** Cuts the end of `paragraphs` from where the publisher starts to offer itself to the reader. */
function removePitch(paragraphs: SpokenParagraph[], host: string): SpokenParagraph[] {
  const headingIndex = paragraphs.findIndex(
    ({ block }) => isHeading(block) && namesPublisher(block.text, host),
  );
  if (headingIndex >= 0) return paragraphs.slice(0, headingIndex);
  const last = paragraphs.at(-1);
  if (last?.block.tag !== 'p' || last.block.containers.length > 0) return paragraphs;
  if (!READER_PATTERN.test(last.block.text)) return paragraphs;
  const sentences = takeWhile(last.sentences, ({ endOffset }) => {
    // It includes the requests that have been removed.
    const text = last.block.text.slice(0, endOffset);
    return !SELLER_PATTERN.test(text) && !namesPublisher(text, host);
  });
  const pitchText = last.block.text.slice(sentences.at(-1)?.endOffset);
  // A news story names its publisher too, as in `"You never know," she told the Harbor Post.`
  if (/["“”]/.test(pitchText)) return paragraphs;
  const others = paragraphs.slice(0, -1);
  return sentences.length > 0 ? [...others, { ...last, sentences }] : removePitch(others, host);
}

/** Whether the capitalized words of `text` spell a label of `host`. */
function namesPublisher(text: string, host: string): boolean {
  const namesKey = buildComparisonKey(text.match(/\b[A-Z\d]\S*/g)?.join('') ?? '');
  return host
    .split('.')
    .slice(0, -1)
    .map(buildComparisonKey)
    .some((label) => label.length >= MIN_HOST_LABEL_LENGTH && namesKey.includes(label));
}

function listUrls({ startOffset, endOffset }: Sentence, { spans }: TextBlock): string[] {
  return spans
    .filter((span) => span.startOffset < endOffset && span.endOffset > startOffset)
    .flatMap(({ href }) => href ?? []);
}

/** A `button` element leaves a short paragraph with no link and no final punctuation. */
function isButton(block: TextBlock): boolean {
  return block.text.length <= MAX_BUTTON_LENGTH && !isInList(block) && /\w$/.test(block.text);
}

function isQuoted({ startOffset }: Sentence, block: TextBlock): boolean {
  const markCount = block.text.slice(0, startOffset + 1).match(/["“”„«»]/g)?.length ?? 0;
  return markCount % 2 === 1 || getQuoteId(block) !== undefined;
}
