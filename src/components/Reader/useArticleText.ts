import { isEqual } from 'es-toolkit/predicate';
import { useDeferredValue, useMemo, useState } from 'react';
import { type ArticleDocument, buildArticleDocument } from '../../articles/buildArticleDocument';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { buildNarration, type Narration } from '../../narration/buildNarration';
import { getNarrationOptions } from '../../narration/getNarrationOptions';
import { selectNarration } from '../../playback/playbackStore';
import { selectCurrentArticleId } from './articleSelectors';

interface ArticleText {
  document: ArticleDocument;
  /** Null in a document's first render, so that a long one is shown before it is segmented. */
  narration: Narration | null;
}

/** Returns the engine's own text while it narrates `article`, so that the highlight cannot drift. */
export function useArticleText(article: ArticleDetail): ArticleText {
  const engineNarration = usePlaybackState((state) =>
    selectCurrentArticleId(state) === article.id ? selectNarration(state) : null,
  );

  // `article` is also new when its read or saved state changes, which must not rebuild the document.
  const [source, setSource] = useState(article);
  if (source.content !== article.content || source.title !== article.title) setSource(article);
  const document = useMemo(() => buildArticleDocument(source), [source]);

  const isShown = useDeferredValue<ArticleDocument | null>(document, null) === document;
  const prefs = useVoicePrefs((state) => state);
  const currentOptions = getNarrationOptions(article.feed, prefs);
  const [options, setOptions] = useState(currentOptions);
  if (!isEqual(options, currentOptions)) setOptions(currentOptions);

  const narration = useMemo(
    () =>
      engineNarration ?? (isShown ? buildNarration(document, source.feed.language, options) : null),
    [engineNarration, isShown, document, source, options],
  );
  return { document: narration?.document ?? document, narration };
}
