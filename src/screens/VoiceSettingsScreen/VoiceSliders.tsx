import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { LabeledSlider } from '../../components/LabeledSlider';
import { useServices } from '../../hooks/useServices';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { formatSpeed } from '../../playback/formatPlayback';
import { type NumericVoicePref, VOICE_PREF_RANGES } from '../../speech/voiceStore';

interface SliderDefinition {
  name: NumericVoicePref;
  label: string;
  formatValue: (value: number) => string;
}

const SLIDERS: SliderDefinition[] = [
  { name: 'speed', label: 'Speed', formatValue: formatSpeed },
  { name: 'pitch', label: 'Pitch', formatValue: (pitch) => pitch.toFixed(1) },
  { name: 'sentencePauseMs', label: 'Pause between sentences', formatValue: formatMilliseconds },
  { name: 'paragraphPauseMs', label: 'Pause between paragraphs', formatValue: formatMilliseconds },
];

function formatMilliseconds(durationMs: number): string {
  return `${Math.round(durationMs)} ms`;
}

export function VoiceSliders(): ReactNode {
  const { speech } = useServices();
  const prefs = useVoicePrefs((state) => state);
  return (
    <Card layout="padded">
      {SLIDERS.map(({ name, ...sliderProps }) => (
        <LabeledSlider
          key={name}
          {...sliderProps}
          value={prefs[name]}
          minimumValue={VOICE_PREF_RANGES[name].minimum}
          maximumValue={VOICE_PREF_RANGES[name].maximum}
          step={VOICE_PREF_RANGES[name].step}
          onChange={(value) => speech.voiceStore.setState({ [name]: value })}
        />
      ))}
    </Card>
  );
}
