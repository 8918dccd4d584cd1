import type { LucideIcon } from 'lucide-react-native';
import ListVideo from 'lucide-react-native/icons/list-video';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Podcast from 'lucide-react-native/icons/podcast';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { QueueRef } from '../../types';

export const ENTRY_ICONS: Record<QueueRef['refType'], LucideIcon> = {
  article: Newspaper,
  episode: Podcast,
  summary: Sparkles,
  headlines: ListVideo,
};
