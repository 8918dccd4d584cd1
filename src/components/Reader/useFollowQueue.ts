import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../hooks/useServices';
import type { PlaybackState } from '../../playback/playbackStore';
import { selectCurrentArticleId } from './articleSelectors';

/** Calls `onAdvance` when the queue advances from `articleId` to another article. */
export function useFollowQueue(articleId: number, onAdvance: (nextId: number) => void): void {
  const navigation = useNavigation();
  const { playback } = useServices();

  const handleChange = useEffectEvent((state: PlaybackState, previousState: PlaybackState) => {
    const currentId = selectCurrentArticleId(state);
    const hasAdvanced =
      selectCurrentArticleId(previousState) === articleId && currentId !== articleId;
    if (hasAdvanced && currentId !== null && navigation.isFocused()) onAdvance(currentId);
  });
  useEffect(() => playback.store.subscribe(handleChange), [playback]);
}
