import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Podcast from 'lucide-react-native/icons/podcast';
import Scale from 'lucide-react-native/icons/scale';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';

const ROWS_BY_SCREEN = {
  PodcastSettings: { icon: Podcast, title: 'Podcasts', subtitle: 'Downloads and mobile data' },
  AiKeys: { icon: KeyRound, title: 'AI keys', subtitle: 'Your own keys for summaries' },
  Backup: {
    icon: Archive,
    title: 'Backup and restore',
    subtitle: 'Your whole library in one file',
  },
  Storage: { icon: HardDrive, title: 'Storage', subtitle: 'Space used and how long stories stay' },
  ServerSettings: { icon: Server, title: 'Server', subtitle: 'For full text and online voices' },
  Privacy: { icon: ShieldCheck, title: 'Privacy', subtitle: 'What leaves your device, and when' },
  Licenses: { icon: Scale, title: 'Licences', subtitle: 'Open-source software in Earshot' },
};

/** A row with a constant subtitle that opens `screen`. */
export function ScreenLinkRow({ screen }: { screen: keyof typeof ROWS_BY_SCREEN }): ReactNode {
  const { navigate } = useNavigation();
  return <ListRow {...ROWS_BY_SCREEN[screen]} onPress={() => navigate(screen)} />;
}
