import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/useServices';
import { useTranslationSettings } from '../../hooks/useTranslationSettings';

export function ModeSection(): ReactNode {
  const { deviceTranslator, settingsStore } = useServices();
  const { mode } = useTranslationSettings();
  return (
    <Section
      title="Where to translate"
      note="With PRO, you can translate a whole source in its settings."
    >
      <Card>
        <ChoiceRow
          role="radio"
          title="On device"
          subtitle={
            deviceTranslator.isAvailable
              ? 'Private, and works offline. Asks before it downloads a language.'
              : 'Needs iOS 18 or later.'
          }
          isSelected={mode === 'device'}
          isDisabled={!deviceTranslator.isAvailable}
          onPress={() => settingsStore.setState({ translateMode: 'device' })}
        />
        <ChoiceRow
          role="radio"
          title="Online"
          subtitle="Nothing to download. Sends the story’s text to Earshot’s server."
          isSelected={mode === 'online'}
          onPress={() => settingsStore.setState({ translateMode: 'online' })}
        />
      </Card>
    </Section>
  );
}
