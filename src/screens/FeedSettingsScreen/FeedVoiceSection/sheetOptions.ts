import { uniq } from 'es-toolkit/array';
import type { Option } from '../../../components/OptionSheet';
import { formatSpeed } from '../../../playback/formatPlayback';
import type { VoiceOption } from '../../../speech/voice';
import { describeVoice, getVoiceLanguage } from '../../../speech/voiceOptions';
import { joinMetadata } from '../../../utils/formatting';
import { getLanguageName, isKnownLanguage } from '../../../utils/locales';

export const DEFAULT_LABEL = 'Same as other sources';
export const AUTOMATIC_LANGUAGE_LABEL = 'Detected for each story';

const SPEEDS = [0.5, 0.8, 0.9, 1, 1.1, 1.2, 1.3, 1.5, 1.75, 2, 2.5, 3];

export const SPEED_OPTIONS: Option<number | null>[] = [
  { value: null, label: DEFAULT_LABEL },
  ...SPEEDS.map((value) => ({ value, label: formatSpeed(value) })),
];

/** Lists the languages that `voices` speak. */
export function listLanguageOptions(voices: VoiceOption[]): Option<string | null>[] {
  const options = uniq(voices.map(getVoiceLanguage))
    .filter(isKnownLanguage)
    .map((value) => ({ value, label: getLanguageName(value) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return [{ value: null, label: AUTOMATIC_LANGUAGE_LABEL }, ...options];
}

/** Lists the voices of `language` by id, or all of them if it is null. */
export function listVoiceOptions(
  voices: VoiceOption[],
  language: string | null,
): Option<string | null>[] {
  const options = voices
    .filter((voice) => language === null || getVoiceLanguage(voice) === language)
    .map((voice) => ({
      value: voice.id,
      label: voice.name,
      detail: joinMetadata(describeVoice(voice), voice.source === 'online' ? 'Online' : null),
    }));
  return [{ value: null, label: DEFAULT_LABEL }, ...options];
}
