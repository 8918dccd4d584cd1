import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Globe from 'lucide-react-native/icons/globe';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { type MenuItem, OverflowMenu } from '../../components/OverflowMenu';
import type { Show } from '../../database/repositories/showRepository';
import { useOpenArticleList } from '../../hooks/useOpenArticleList';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { hasArticleList } from '../../podcasts/hasArticleList';
import { useCommand } from '../../queries/useCommand';
import { ShowSettingsSheet } from './ShowSettingsSheet';

export function ShowActions({ show }: { show: Show }): ReactNode {
  const { navigate } = useNavigation();
  const { podcasts, shareText } = useServices();
  const openLink = useOpenLink();
  const openArticleList = useOpenArticleList();
  const [isConfirming, setIsConfirming] = useState(false);
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const { id, title, siteUrl } = show;
  // The feed's own URL is never shared, because that of a paid show contains the user's token.
  const { mutate: shareShow } = useCommand({
    mutationFn: () => shareText(`${title}\n${siteUrl}`),
  });

  const menuItems: MenuItem[] = [
    ...(hasArticleList(show, show.hasArticles)
      ? [
          {
            label: 'Stories from this show',
            icon: Newspaper,
            onPress: () => openArticleList({ view: 'all', feedId: id }),
          },
        ]
      : []),
    { label: 'Mark all played', icon: CheckCheck, onPress: () => setIsConfirming(true) },
    ...(siteUrl
      ? [
          { label: 'Share', icon: Share2, onPress: shareShow },
          { label: 'Open website', icon: Globe, onPress: () => openLink(siteUrl) },
        ]
      : []),
    { label: 'Podcast settings', icon: Settings, onPress: () => navigate('PodcastSettings') },
  ];
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label="Show settings"
        onPress={() => setAreSettingsOpen(true)}
      />
      <OverflowMenu items={menuItems} />
      {areSettingsOpen && (
        <ShowSettingsSheet show={show} onClose={() => setAreSettingsOpen(false)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Mark all episodes played?"
          message="They leave your Playlist, and your progress in them is reset."
          confirmLabel="Mark played"
          onConfirm={() => podcasts.markShowPlayed(id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
