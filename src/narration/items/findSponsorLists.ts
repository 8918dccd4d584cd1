import { takeWhile } from 'es-toolkit/array';
import type { Segment } from './segments';

const MAX_LABEL_LENGTH = 100;
// prettier-ignore
const SPONSOR_LABELS = [
  '(?:sponsored|brought to you) by(?: (?:these|our)(?: \\w+){1,2})?',
  '^(?:(?:thanks to |thank you to )?our |(?:this |today.s )?(?:episode|week)(?:.s)? )sponsors?',
  '(?:präsentiert|gesponsert) von', '^unsere (?:sponsoren|werbepartner)',
  'sponsorisé par', 'patrocinado por', 'sponsorizzato da', 'gesponsord door',
];
const LABEL_PATTERN = new RegExp(`(?:${SPONSOR_LABELS.join('|')}) ?:?$`, 'i');

/** Finds the advertisements in the notes of an episode: a label, and the linked entries under it. */
export function findSponsorLists(lines: Segment[]): Segment[] {
  const labelIndex = lines.findIndex(
    ({ text }) => text.length <= MAX_LABEL_LENGTH && LABEL_PATTERN.test(text),
  );
  const [label, ...following] = labelIndex >= 0 ? lines.slice(labelIndex) : [];
  const listId = following[0]?.block.containers[0]?.id;
  const entries = takeWhile(following, ({ block: { containers, spans } }) =>
    listId === undefined ? Boolean(spans[0]?.href) : containers[0]?.id === listId,
  );
  return label && entries.length > 0 ? [label, ...entries] : [];
}
