import type { ArticleDetail } from '../database/repositories/articleRepository';
import { countSpokenCharacters, type TextSize } from '../utils/measureText';
import type { PausePrefs } from './pauses';
import type { VoicePrefs } from './voiceStore';

export type PacePrefs = PausePrefs & Pick<VoicePrefs, 'speed'>;

/** What the listening time of an article depends on. */
export interface MeasuredArticle
  extends TextSize, Pick<ArticleDetail, 'isExcerpt' | 'isPreview' | 'videoOnly' | 'wordCount'> {
  /** Null unless the article's feed has its own speed. */
  feedSpeed: number | null;
}

/** A typical synthesized voice at speed 1, without the pauses that Earshot adds. */
const CHARACTERS_PER_SECOND = 17.5;
/** A typical source name and title. */
const ANNOUNCEMENT_CHARACTER_COUNT = 70;

/** The time to choose a story after its headline, at speed 1. */
export const HEADLINE_PAUSE_MS = 2500;

/** Returns the time that `text` takes at speed 1, without a pause. */
export function estimateSpeechSec(text: string): number {
  return countSpokenCharacters(text) / CHARACTERS_PER_SECOND;
}

/** Returns the whole seconds that a text takes, with its announcement and its pauses. */
export function estimateListeningSec(size: TextSize, prefs: PacePrefs): number {
  const { characterCount, sentenceCount, paragraphCount } = size;
  const speechSec = (ANNOUNCEMENT_CHARACTER_COUNT + characterCount) / CHARACTERS_PER_SECOND;
  const pauseMs =
    (sentenceCount - paragraphCount) * prefs.sentencePauseMs +
    (paragraphCount + 1) * prefs.paragraphPauseMs;
  return Math.round((speechSec + pauseMs / 1000) / prefs.speed);
}

/** Returns null for a video, and for an excerpt or a preview, which hides the article's length. */
export function estimateArticleSec(article: MeasuredArticle, prefs: PacePrefs): number | null {
  if (article.videoOnly || article.isPreview || article.wordCount === 0 || article.isExcerpt) {
    return null;
  }
  return estimateListeningSec(article, { ...prefs, speed: article.feedSpeed ?? prefs.speed });
}

export function estimateHeadlinesSec(headlineCount: number, speed: number): number {
  const headlineSec =
    ANNOUNCEMENT_CHARACTER_COUNT / CHARACTERS_PER_SECOND + HEADLINE_PAUSE_MS / 1000;
  return (headlineCount * headlineSec) / speed;
}
