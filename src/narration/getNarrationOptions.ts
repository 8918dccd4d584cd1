import { millisecondsInDay } from 'date-fns/constants';
import { parseVoiceOption, type VoicePrefs } from '../speech/voiceStore';
import type { Feed } from '../types';
import { getDisplayHost, resolveHttpUrl } from '../utils/urls';
import type { NarrationOptions } from './buildNarration';

type ScriptPrefs = Pick<VoicePrefs, 'speaksCues' | 'readsPosts'>;

/** Returns the options for the articles of `feed`. */
export function getNarrationOptions(
  feed: Feed,
  { speaksCues, readsPosts }: ScriptPrefs,
): NarrationOptions {
  const siteUrl = resolveHttpUrl(feed.siteUrl);
  return {
    speaksCues,
    readsPosts,
    sourceHost: siteUrl ? getDisplayHost(siteUrl) : '',
    isSourceRenamed: feed.isRenamed,
    language: feed.voiceLanguage,
    voice: parseVoiceOption(feed.voice),
  };
}

export function getAgeDays(publishedAt: Date): number {
  return (Date.now() - publishedAt.getTime()) / millisecondsInDay;
}
