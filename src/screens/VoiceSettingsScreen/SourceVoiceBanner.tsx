import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { usePlaybackState } from '../../hooks/usePlaybackState';

/** Explains why a choice on this screen does not change the story that is playing. */
export function SourceVoiceBanner(): ReactNode {
  const navigation = useNavigation();
  const item = usePlaybackState((state) => state.currentItem);
  if (item?.medium !== 'speech' || item.feedId === null) return null;

  const { feedId, feedSpeed, narration, sourceName } = item;
  const ownSettings = [narration.voice && 'voice', feedSpeed && 'speed'].filter(Boolean);
  if (ownSettings.length === 0) return null;

  return (
    <Banner
      icon={Info}
      title={`${sourceName} has its own ${ownSettings.join(' and ')}`}
      action={{ label: 'Change', onPress: () => navigation.navigate('FeedSettings', { feedId }) }}
    />
  );
}
