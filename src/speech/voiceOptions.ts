import { capitalize } from 'es-toolkit/string';
import { joinMetadata } from '../utils/formatting';
import { getLanguageName, getRegionName, type Locale, parseLocale } from '../utils/locales';
import { normalizeForMatching } from '../utils/normalizeForMatching';
import type { VoiceDescriptor, VoiceOption, VoiceSource } from './voice';

/** Gives each unnamed voice a name such as "English (UK) 2". */
export function nameVoices(descriptors: VoiceDescriptor[], source: VoiceSource): VoiceOption[] {
  const countByLabel = new Map<string, number>();
  return descriptors.map((descriptor) => {
    const label =
      formatShortLocale(descriptor.locale) + (descriptor.requiresNetwork ? ' online' : '');
    const count = (countByLabel.get(label) ?? 0) + 1;
    countByLabel.set(label, count);
    return { ...descriptor, source, name: descriptor.name ?? `${label} ${count}` };
  });
}

/** Orders by the user's country, the user's language, and then the locale's name. It is stable. */
export function sortVoices(voices: VoiceOption[], userLocale: Locale): VoiceOption[] {
  const userLanguage = parseLocale(userLocale.languageCode).languageCode;
  return voices
    .map((voice) => {
      const { languageCode, regionCode } = parseLocale(voice.locale);
      const isUserRegion = regionCode !== null && regionCode === userLocale.regionCode;
      const score = 2 * Number(isUserRegion) + Number(languageCode === userLanguage);
      return { voice, score, label: describeVoiceLocale(voice) };
    })
    .sort((first, second) => second.score - first.score || first.label.localeCompare(second.label))
    .map(({ voice }) => voice);
}

/** Keeps the voices whose name, language, country or quality contains every word of `query`. */
export function filterVoices(voices: VoiceOption[], query: string): VoiceOption[] {
  const words = normalizeForMatching(query).split(' ');
  return voices.filter((voice) => {
    const description = normalizeForMatching(`${voice.name} ${describeVoice(voice)}`);
    return words.every((word) => description.includes(word));
  });
}

/** "English · United Kingdom". */
function describeVoiceLocale({ locale }: VoiceOption): string {
  return joinMetadata(getLanguageName(locale), getRegionName(locale));
}

/** "English · United Kingdom · Enhanced". */
export function describeVoice(voice: VoiceOption): string {
  return joinMetadata(describeVoiceLocale(voice), voice.quality && capitalize(voice.quality));
}

/** The device's engine also speaks its network voices, which the user sees as online voices. */
export function getVoiceEngine({ source, requiresNetwork }: VoiceOption): VoiceSource {
  return requiresNetwork ? 'device' : source;
}

export function getVoiceLanguage({ locale }: VoiceOption): string {
  return parseLocale(locale).languageCode;
}

export function isSameVoice(voice: VoiceOption, other: VoiceOption | null | undefined): boolean {
  return voice.source === other?.source && voice.id === other.id;
}

function formatShortLocale(locale: string): string {
  const region = parseLocale(locale).regionCode?.replace('GB', 'UK');
  return region ? `${getLanguageName(locale)} (${region})` : getLanguageName(locale);
}
