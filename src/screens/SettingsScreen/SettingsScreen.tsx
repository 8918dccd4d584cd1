import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Podcast from 'lucide-react-native/icons/podcast';
import Scale from 'lucide-react-native/icons/scale';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { AccountsRow } from '../../components/AccountsRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NotificationSettingsSection } from '../../components/NotificationSettingsSection';
import { ProStatusRow } from '../../components/ProStatusRow';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { TextSizeControl } from '../../components/TextSizeControl';
import { ThemePicker } from '../../components/ThemePicker';
import { TranslationRow } from '../../components/TranslationRow';
import { VoiceRow } from '../../components/VoiceRow';

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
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
            <ListRow
              icon={Podcast}
              title="Podcasts"
              subtitle="Downloads and headset buttons"
              onPress={() => navigate('PodcastSettings')}
            />
          </Card>
        </Section>
        <NotificationSettingsSection />
        <Section title="Your data">
          <Card>
            <AccountsRow />
            <ListRow
              icon={KeyRound}
              title="AI keys"
              subtitle="Your own keys for summaries"
              onPress={() => navigate('AiKeys')}
            />
            <ListRow
              icon={Archive}
              title="Backup and restore"
              subtitle="Your whole library in one file"
              onPress={() => navigate('Backup')}
            />
            <ListRow
              icon={HardDrive}
              title="Storage"
              subtitle="Space used and how long stories stay"
              onPress={() => navigate('Storage')}
            />
          </Card>
        </Section>
        <Section title="About">
          <Card>
            <ListRow
              icon={Server}
              title="Server"
              subtitle="Where full text and online voices come from"
              onPress={() => navigate('ServerSettings')}
            />
            <ListRow
              icon={ShieldCheck}
              title="Privacy"
              subtitle="What leaves your phone, and when"
              onPress={() => navigate('Privacy')}
            />
            <ListRow
              icon={Scale}
              title="Licences"
              subtitle="Open-source software in Earshot"
              onPress={() => navigate('Licenses')}
            />
          </Card>
        </Section>
      </ScrollColumn>
    </Screen>
  );
}
