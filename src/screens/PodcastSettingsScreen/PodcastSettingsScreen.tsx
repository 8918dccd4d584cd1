import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetting } from '../../hooks/useSetting';

export function PodcastSettingsScreen(): ReactNode {
  const [isWifiOnly, setIsWifiOnly] = useSetting('downloadOnWifiOnly');
  const [deletesPlayed, setDeletesPlayed] = useSetting('deletePlayedDownloads');
  return (
    <Screen>
      <AppBar title="Podcast settings" />
      <ScrollColumn>
        <Section title="Downloads">
          <Card>
            <SwitchRow
              icon={Wifi}
              title="Download on Wi-Fi only"
              subtitle="Streaming works on any network"
              value={isWifiOnly}
              onChange={setIsWifiOnly}
            />
            <SwitchRow
              icon={Trash}
              title="Delete after playing"
              subtitle="Frees the space of played episodes"
              value={deletesPlayed}
              onChange={setDeletesPlayed}
            />
          </Card>
        </Section>
      </ScrollColumn>
    </Screen>
  );
}
