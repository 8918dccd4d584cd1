import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { TextSizeControl } from '../../components/TextSizeControl';
import { ThemePicker } from '../../components/ThemePicker';
import { AccountsRow } from './AccountsRow';
import { NotificationSettingsSection } from './NotificationSettingsSection';
import { ProStatusRow } from './ProStatusRow';
import { ScreenLinkRow } from './ScreenLinkRow';
import { SkipButtonsRow } from './SkipButtonsRow';
import { TranslationRow } from './TranslationRow';
import { VoiceRow } from './VoiceRow';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollColumn>
        <Card>
          <ProStatusRow />
        </Card>
        <Section title="Appearance">
          <ThemePicker />
        </Section>
        <Card layout="padded">
          <TextSizeControl />
        </Card>
        <Section title="Listening">
          <Card>
            <VoiceRow />
            <TranslationRow />
            <ScreenLinkRow screen="PodcastSettings" />
            <SkipButtonsRow />
          </Card>
        </Section>
        <NotificationSettingsSection />
        <Section title="Your data">
          <Card>
            <AccountsRow />
            <ScreenLinkRow screen="AiKeys" />
            <ScreenLinkRow screen="Backup" />
            <ScreenLinkRow screen="Storage" />
            <ScreenLinkRow screen="ServerSettings" />
          </Card>
        </Section>
        <Section title="About" note={`Earshot ${Constants.expoConfig?.version ?? ''}`}>
          <Card>
            <ScreenLinkRow screen="Privacy" />
            <ScreenLinkRow screen="Licenses" />
          </Card>
        </Section>
      </ScrollColumn>
    </Screen>
  );
}
