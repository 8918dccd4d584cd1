import { takeWhile } from 'es-toolkit/array';
import type { Segment } from './segments';

const MAX_LABEL_LENGTH = 100;
/** A longer paragraph is a sponsored story. */
const MAX_ADVERTISEMENT_LENGTH = 500;

/** A bill or a race has sponsors too, and they are part of its story. */
const SUBJECT =
  '(?:(?:this|today.s|the) .{0,20}(?:edition|episode|feed|issue|newsletter|podcast|post|show|week)\\b.{0,50} )?';
// prettier-ignore
const SPONSOR_LABELS = [
  `${SUBJECT}(?:sponsored|brought to you) by(?: (?:these|our)(?: \\w+){1,2})?`,
  '(?:(?:thanks to |thank you to )?our |(?:this |today.s )?(?:episode|week)(?:.s)? )sponsors?',
  '(?:diese (?:folge|ausgabe) wird )?(?:präsentiert|gesponsert) von', 'unsere (?:sponsoren|werbepartner)',
  'sponsorisé par', 'patrocinado por', 'sponsorizzato da', 'gesponsord door',
].join('|');
const LIST_LABEL_PATTERN = new RegExp(`^(?:${SPONSOR_LABELS}) ?:?$`, 'i');
const PARAGRAPH_LABEL_PATTERN = new RegExp(
  `^[[(]?(?:(?:${SPONSOR_LABELS})[^.:]{0,40}:|(?:sponsor(?:ed)?|advertisement|anzeige)[:\\])]) \\S`,
  'i',
);

/** Finds the advertisements in an item: a labelled paragraph, or a label and the entries under it. */
export function findSponsors(lines: Segment[]): Segment[] {
  const paragraphLines = lines.filter(
    ({ block: { text, spans } }) =>
      text.length <= MAX_ADVERTISEMENT_LENGTH &&
      spans.some(({ href }) => href) &&
      PARAGRAPH_LABEL_PATTERN.test(text),
  );
  return [
    ...(paragraphLines.length < lines.length ? paragraphLines : []),
    ...findSponsorList(lines),
  ];
}

function findSponsorList(lines: Segment[]): Segment[] {
  const labelIndex = lines.findIndex(
    ({ text }) => text.length <= MAX_LABEL_LENGTH && LIST_LABEL_PATTERN.test(text),
  );
  const [label, ...following] = labelIndex >= 0 ? lines.slice(labelIndex) : [];
  const listId = following[0]?.block.containers[0]?.id;
  const entries = takeWhile(following, ({ block: { containers, spans } }) =>
    listId === undefined ? Boolean(spans[0]?.href) : containers[0]?.id === listId,
  );
  return label && entries.length > 0 ? [label, ...entries] : [];
}
