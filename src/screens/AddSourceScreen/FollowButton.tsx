import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PreviewTarget } from '../../components/FeedPreviewSheet';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { Feed } from '../../types';
import { styles } from './AddSourceScreen.styles';

interface FollowButtonProps {
  suggestion: PreviewTarget & { title: string };
  onFollowed: (feed: Feed) => void;
}

export function FollowButton({ suggestion, onFollowed }: FollowButtonProps): ReactNode {
  const { feeds } = useServices();
  const { address, title, isTopic } = suggestion;
  const subscription = useCommand({
    mutationFn: () => feeds.subscribeToAddress(address, { title, isTopic }),
    onSuccess: onFollowed,
  });

  if (subscription.isPending) {
    return (
      <View style={styles.followState}>
        <Spinner label={`Adding ${title}`} />
      </View>
    );
  }
  return (
    <IconButton
      icon={Plus}
      label={`Follow ${title}`}
      color="primary"
      onPress={subscription.mutate}
    />
  );
}
