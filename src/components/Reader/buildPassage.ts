import type { ArticleDetail } from '../../database/repositories/articleRepository';
import type { Narration, Utterance } from '../../narration/buildNarration';
import type { Passage } from '../../playback/playbackService';
import { getPassageId } from './articleSelectors';

export function buildPassage(
  { id, feed }: ArticleDetail,
  { language, voice }: Narration,
  utterances: Utterance[],
): Passage {
  return { id: getPassageId(id), language, voice, speed: feed.voiceSpeed ?? undefined, utterances };
}
