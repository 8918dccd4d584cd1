import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Folder from 'lucide-react-native/icons/folder';
import ListMusic from 'lucide-react-native/icons/list-music';
import Mic from 'lucide-react-native/icons/mic';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Play from 'lucide-react-native/icons/play';
import Rss from 'lucide-react-native/icons/rss';
import { type MediaNode, parseMediaId } from '../../src/car/mediaIds';
import type { MediaItem } from '../../src/car/mediaSession';

const LIST_ICONS: Partial<Record<MediaNode['type'], LucideIcon>> = {
  folders: Folder,
  folder: Folder,
  queue: ListMusic,
  podcasts: Mic,
  show: Mic,
  unread: Newspaper,
  saved: Bookmark,
};

export function getItemIcon({ mediaId, isBrowsable }: MediaItem): LucideIcon {
  const node = parseMediaId(mediaId);
  return node && isBrowsable ? (LIST_ICONS[node.type] ?? Rss) : Play;
}
