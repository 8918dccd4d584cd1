import { isEqual } from 'es-toolkit/predicate';
import { useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';
import { type ArticleDocument, buildArticleDocument } from '../../articles/buildArticleDocument';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { addOmittedSentences } from '../../narration/addOmittedSentences';
import { buildNarration, type Narration } from '../../narration/buildNarration';
import { getNarrationOptions } from '../../narration/getNarrationOptions';
import { selectNarration } from '../../playback/playbackStore';
import { selectCurrentArticleId } from './articleSelectors';

interface ArticleText {
  document: ArticleDocument;
  /** Null in a document's first render, so that a long one is shown before it is segmented. */
  narration: Narration | null;
}

const DOCUMENT_FIELDS = ['content', 'extractState', 'title'] as const;

/** Returns the engine's newest text while it narrates `article`, so that the highlight cannot drift. */
export function useArticleText(article: ArticleDetail): ArticleText {
  const engineNarration = usePlaybackState((state) =>
    selectCurrentArticleId(state) === article.id
      ? (state.deferredItem?.narration ?? selectNarration(state))
      : null,
  );
  // A translated excerpt stays until the text that replaces it is translated too.
  const isTranslating = useStore(
    useServices().translation.renewalStore,
    (state) => state[article.id],
  );

  // `article` is also new when its read or saved state changes, which must not rebuild the document.
  const [source, setSource] = useState(article);
  const hasChanged = DOCUMENT_FIELDS.some((field) => source[field] !== article[field]);
  if (hasChanged && !isTranslating) setSource(article);
  const document = buildArticleDocument(source);

  const isShown = useDeferredValue<ArticleDocument | null>(document, null) === document;
  const prefs = useVoicePrefs((state) => state);
  const currentOptions = getNarrationOptions(article.feed, prefs);
  const [options, setOptions] = useState(currentOptions);
  if (!isEqual(options, currentOptions)) setOptions(currentOptions);

  const spokenNarration =
    engineNarration ?? (isShown ? buildNarration(document, source.feed.language, options) : null);
  const narration = spokenNarration && addOmittedSentences(spokenNarration);
  return { document: narration?.document ?? document, narration };
}
