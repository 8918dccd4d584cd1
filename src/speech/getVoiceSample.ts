import type { VoiceOption } from './voice';
import { getVoiceLanguage } from './voiceOptions';

const SAMPLE_BY_LANGUAGE: Record<string, string> = {
  de: 'Guten Tag. So klingen Ihre Nachrichten mit dieser Stimme.',
  en: 'Hello. This is how your stories will sound in this voice.',
  es: 'Hola. Así sonarán tus noticias con esta voz.',
  fr: 'Bonjour. Voici la voix qui lira vos articles.',
  it: 'Ciao. Questa è la voce che leggerà le tue notizie.',
  ja: 'こんにちは。この声で記事を読み上げます。',
  nl: 'Hallo. Zo klinkt je nieuws met deze stem.',
  pl: 'Dzień dobry. Ten głos przeczyta twoje wiadomości.',
  pt: 'Olá. Esta é a voz que vai ler as suas notícias.',
  ru: 'Здравствуйте. Этот голос будет читать ваши новости.',
  zh: '你好。这个声音将为你朗读新闻。',
};

/** Every voice reads digits in its own language. */
const NEUTRAL_SAMPLE = '1, 2, 3, 4, 5, 6, 7.';

export function getVoiceSample(voice: VoiceOption): string {
  return SAMPLE_BY_LANGUAGE[getVoiceLanguage(voice)] ?? NEUTRAL_SAMPLE;
}
