import type { Feed } from '../../types';

const SOURCE_LABELS = {
  action: 'Follow',
  state: 'Following',
  confirmation: 'Following',
  duplicate: 'You already follow this source',
};
const SHOW_LABELS = {
  action: 'Subscribe',
  state: 'Subscribed',
  confirmation: 'Subscribed to',
  duplicate: 'You already subscribe to this show',
};

/** Users follow a source and subscribe to a show. */
export function getSubscriptionLabels({ kind }: Pick<Feed, 'kind'>): typeof SOURCE_LABELS {
  return kind === 'podcast' ? SHOW_LABELS : SOURCE_LABELS;
}
