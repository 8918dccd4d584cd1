import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { useCommand } from '../../queries/useCommand';
import type { VoiceOption } from '../../speech/voice';
import { getVoiceLanguage } from '../../speech/voiceOptions';

const ANDROID_SPEECH_SETTINGS = 'com.android.settings.TTS_SETTINGS';

/** iOS has no public link to its voice settings. */
const INSTRUCTIONS = Platform.select({
  ios: 'Download an Enhanced or Premium voice for free in Settings › Accessibility › Read & Speak (or Spoken Content) › Voices.',
  default: 'Download a more natural voice for free in your device’s text-to-speech settings.',
});

/** Shown if `voices` has only basic ones for `language`. */
export function BetterVoicesBanner({
  voices,
  language,
}: {
  voices: VoiceOption[];
  language: string;
}): ReactNode {
  const { mutate: openSettings } = useCommand({
    mutationFn: () => Linking.sendIntent(ANDROID_SPEECH_SETTINGS),
  });
  if (voices.some((voice) => voice.quality && getVoiceLanguage(voice) === language)) return null;

  return (
    <Banner
      icon={Sparkles}
      title="Get a better voice"
      detail={INSTRUCTIONS}
      action={Platform.OS === 'android' ? { label: 'Open', onPress: openSettings } : undefined}
    />
  );
}
