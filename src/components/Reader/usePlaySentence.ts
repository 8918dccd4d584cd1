import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import type { Narration, Utterance } from '../../narration/buildNarration';
import { useCommand } from '../../queries/useCommand';
import { buildPassage } from './buildPassage';

type SentenceHandler = (sentence: Utterance) => void;

/** The queue's item has no position for an omitted sentence, so that is read as a selection. */
export function usePlaySentence(
  article: ArticleDetail,
  narration: Narration | null,
  { playFrom, startSelection }: Record<'playFrom' | 'startSelection', SentenceHandler>,
): SentenceHandler {
  const { playback } = useServices();
  return useCommand({
    async mutationFn(sentence: Utterance) {
      if (narration && sentence.isOmitted) {
        startSelection(sentence);
        playback.playPassage(buildPassage(article, narration, [sentence]));
      } else {
        playFrom(sentence);
      }
    },
  }).mutate;
}
