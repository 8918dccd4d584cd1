import { sumBy } from 'es-toolkit/math';
import type { listLinks, TextBlock } from '../../../articles/blocks';
import { countWords } from '../../../utils/countWords';
import type { Sentence } from '../../listSentences';
import type { Patterns } from '../lexicons/getPatterns';
import { isCallToAction } from '../matchBoilerplate';
import { isInList } from '../paragraphs';
import type { NameMatcher } from './buildNameMatcher';

export interface Publisher {
  host: string;
  hasName: NameMatcher;
  /** Whether the story is about the publisher, so that praise of it is no digression. */
  isSubject: boolean;
  /** Whether the story names the publisher only in passing, and not as an entry of a ranking. */
  isIncidental: boolean;
  patterns: Patterns;
}

/** A sentence with what is known of its surroundings. */
export interface Candidate {
  sentence: Sentence;
  /** From `normalizeText`. */
  text: string;
  block: TextBlock;
  /** Those that overlap the sentence. */
  links: ReturnType<typeof listLinks>;
  position: 'opening' | 'body' | 'closing';
  /** Whether the sentence before or after it is a promotion. */
  bordersPromotion: boolean;
  namesPublisher: boolean;
  /** Whether emphasis or brackets distinguish its paragraph from the story. */
  isSetApart: boolean;
  publisher: Publisher;
  /** The cache of `hasPhrase`. */
  matchByKind: Partial<Record<keyof Patterns, boolean>>;
}

/** The sentences of one block. */
export type Sentences = [Candidate, ...Candidate[]];

/** One piece of evidence about a sentence. */
export type Signal = (candidate: Candidate) => boolean;

const MAX_BUTTON_LENGTH = 70;
const MAX_BRIEF_LENGTH = 80;
const MAX_POINTER_LENGTH = 130;
const MAX_SUBJECT_LENGTH = 36;
const MIN_HEADLINE_WORD_COUNT = 5;
const MAX_CROSS_PROMOTION_LENGTH = 200;
const MIN_PROMOTED_LINK_WORD_COUNT = 4;
const MIN_LINK_FRACTION = 0.7;
/** In a list, a link that starts with a verb but names no shop is the title of a book or a course. */
const SHOP_PATTERN = /^\w+(?: it| now| price)? (?:at|on|from|bei) [A-Z]/;
/** After an award such as "Best overall:", a day of a plan or "Update:", the link is the story's. */
const LINK_LABEL_PATTERN =
  /^(?!.*\b(?:best|winner|pick|runner|cheapest)\b|(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|update|edit):)[^.\d]{3,60}: ?["“„«]?$/i;
const JOINED_NAME_PATTERN = /(?:,| or| and) [A-Z]\w/g;
const ARROW_PATTERN = /^(?:>|»(?= )|\+\+\+|[→⇒►▶➤➔➜➡]|👉)/;
const NETWORK_PATTERN =
  /^(?:twitter|x|facebook|instagram|linkedin|youtube|tiktok|pinterest|threads|bluesky|mastodon|telegram|whatsapp|spotify|apple podcasts|google news|rss)\W?$/i;
/** The address of one post on a network, as opposed to that of a profile. */
const POST_URL_PATTERN = /\/(?:status|posts?|p|reel|video)\/|\/watch\?/;
/** In "It floats, as I showed here" and "He admitted it here", the link is the source of a claim. */
const SOURCED_CLAIM_PATTERN =
  /^(?:he|she|they) \w+ed |, (?:as(?! well)|wie|comme|como|come|zoals) [^,]{1,40}$/;
/** A link such as "the new ferry is here" announces an arrival. */
const ARRIVAL_PATTERN = /\w (?:is|are) (?:finally |now |almost )?here\W*$/;
const CONTACT_PATTERN = /\w@\w|\[email|\d{3}\)?[ .-]\d{3}[ .-]\d{4}|\bwww\.|(?:^|\s)@\w/;
export const DEICTIC_LINK_PATTERN =
  /\b(?:here|this (?:link|page|(?:blog )?post|article|guide|webinar)|diesem link|hier|ici|aqu[ií]|qui)\W*$/i;

/** The signals are chained once, because `every` would create a closure for each sentence. */
export function requireAll(...signals: Signal[]): Signal {
  return signals.reduceRight((rest, signal) => (candidate) => signal(candidate) && rest(candidate));
}

export function requireAny(...signals: Signal[]): Signal {
  return signals.reduceRight((rest, signal) => (candidate) => signal(candidate) || rest(candidate));
}

export function requireTwo(...signals: Signal[]): Signal {
  return (candidate) => signals.filter((signal) => signal(candidate)).length >= 2;
}

export function hasPhrase(kind: keyof Patterns): Signal {
  return ({ text, publisher, matchByKind }) =>
    (matchByKind[kind] ??= publisher.patterns[kind].test(text));
}

export function measureLength(candidates: Candidate[]): number {
  return sumBy(candidates, ({ text }) => text.length);
}

function getWrittenText({ sentence, block }: Candidate): string {
  return block.text.slice(sentence.startOffset, sentence.endOffset);
}

export const hasLink: Signal = (candidate) => candidate.links.length > 0;

/** A link such as "here" leaves the listener with nothing. */
export const hasDeicticLink: Signal = (candidate) =>
  candidate.links.some(
    ({ title }) => DEICTIC_LINK_PATTERN.test(title) && !ARRIVAL_PATTERN.test(title),
  );

export const endsWithDeicticLink: Signal = (candidate) =>
  candidate.text.length <= MAX_POINTER_LENGTH &&
  hasDeicticLink(candidate) &&
  DEICTIC_LINK_PATTERN.test(candidate.text) &&
  !SOURCED_CLAIM_PATTERN.test(candidate.text);

export const linksToPublisher: Signal = (candidate) => {
  const { host } = candidate.publisher;
  return host !== '' && candidate.links.some(({ url }) => url.includes(host));
};

/** A link such as "start a free trial" is a button, wherever it is in its sentence. */
export const linksToOffer: Signal = ({ links, publisher: { host, patterns } }) =>
  links.some(
    ({ title, url }) =>
      host !== '' &&
      url.includes(host) &&
      isCallToAction(title) &&
      patterns.incentives.test(title.toLowerCase()),
  );

/** Whether most of the sentence is the text of links. */
export const consistsOfLinks: Signal = ({ links, sentence }) =>
  sumBy(links, ({ title }) => title.length) >=
  (sentence.endOffset - sentence.startOffset) * MIN_LINK_FRACTION;

/** A link such as "Get it at Quay Stores" is a button. */
export const isButtonLink: Signal = (candidate) => {
  const { links, sentence, block } = candidate;
  const [link] = links;
  return (
    link !== undefined &&
    Math.abs(link.startOffset - sentence.startOffset) <= 1 &&
    link.endOffset <= sentence.endOffset + 1 &&
    block.tag === 'p' &&
    /^[A-Z]/.test(link.title) &&
    isCallToAction(link.title) &&
    (!isInList(block) || SHOP_PATTERN.test(link.title)) &&
    consistsOfLinks(candidate)
  );
};

/** The link of a cross-promotion is a phrase, and the last words of its short paragraph. */
export const leadsToLink: Signal = ({ block, links }) => {
  const link = links.at(-1);
  return (
    link !== undefined &&
    block.text.length <= MAX_CROSS_PROMOTION_LENGTH &&
    link.endOffset >= block.text.length - 2 &&
    countWords(link.title) >= MIN_PROMOTED_LINK_WORD_COUNT
  );
};

export const namesPublisher: Signal = (candidate) => candidate.namesPublisher;

export const opensWithName: Signal = (candidate) =>
  candidate.publisher.hasName(getWrittenText(candidate).slice(0, MAX_SUBJECT_LENGTH));

/** In a ranking of its own, the publisher is named among its rivals, as in "Gull, Tern or Skua". */
export const comparesEntries: Signal = (candidate) =>
  !candidate.publisher.isIncidental &&
  !hasLink(candidate) &&
  (getWrittenText(candidate).match(JOINED_NAME_PATTERN)?.length ?? 0) > 1;

export const isDigression: Signal = ({ publisher }) => !publisher.isSubject;

export const isIncidental: Signal = ({ publisher }) => publisher.isIncidental;

export const startsParagraph: Signal = ({ sentence }) => sentence.startOffset === 0;

export const endsParagraph: Signal = ({ sentence, block }) =>
  sentence.endOffset >= block.text.length;

/** As in "Worth a read: " before the linked headline of another story, in any language. */
export const isLabelledLink: Signal = ({ block, links: [link] }) => {
  if (
    !link ||
    link.endOffset < block.text.length - 2 ||
    countWords(link.title) < MIN_HEADLINE_WORD_COUNT
  ) {
    return false;
  }
  return block.tag === 'p' && LINK_LABEL_PATTERN.test(block.text.slice(0, link.startOffset));
};

export const startsWithArrow: Signal = ({ block }) => ARROW_PATTERN.test(block.text);

export const linksToProfiles: Signal = (candidate) =>
  candidate.links.filter(
    ({ title, url }) =>
      NETWORK_PATTERN.test(title) &&
      !url.includes(candidate.publisher.host) &&
      !POST_URL_PATTERN.test(url),
  ).length > 1;

export const isQuestion: Signal = ({ text }) => text.endsWith('?');

export const isBrief: Signal = ({ text }) => text.length <= MAX_BRIEF_LENGTH;

export const isBriefParagraph: Signal = ({ block }) => block.text.length <= 2 * MAX_BRIEF_LENGTH;

export const hasContactDetails: Signal = (candidate) =>
  CONTACT_PATTERN.test(getWrittenText(candidate));

export const isClosing: Signal = ({ position }) => position === 'closing';

export const isOutsideBody: Signal = ({ position }) => position !== 'body';

export const bordersPromotion: Signal = (candidate) => candidate.bordersPromotion;

export const isOutsideList: Signal = ({ block }) => !isInList(block);

/** A heading that is a long sentence, or a request with a link, is the text of an advertisement. */
export const isBanner: Signal = ({ block, links }) =>
  block.tag !== 'p' &&
  /[.!]$/.test(block.text) &&
  (block.text.length > MAX_BRIEF_LENGTH || (links.length > 0 && isCallToAction(block.text)));

export const isSetApart: Signal = (candidate) => candidate.isSetApart || isBanner(candidate);

export const hasPublisherAddress: Signal = (candidate) =>
  candidate.publisher.host !== '' &&
  getWrittenText(candidate).toLowerCase().includes(`@${candidate.publisher.host}`);

/** A `button` element leaves a short paragraph with no final punctuation. */
export const isButton: Signal = ({ block }) =>
  block.tag === 'p' &&
  block.text.length <= MAX_BUTTON_LENGTH &&
  !isInList(block) &&
  /[\w→»›>]$/.test(block.text);
