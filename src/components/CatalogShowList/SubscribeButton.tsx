import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Spinner } from '../Spinner';
import { styles } from './CatalogShowList.styles';

interface SubscribeButtonProps {
  title: string;
  feedUrl: string;
  isSubscribed: boolean;
}

export function SubscribeButton({ title, feedUrl, isSubscribed }: SubscribeButtonProps): ReactNode {
  const navigation = useNavigation();
  const { podcasts } = useServices();
  const subscription = useCommand({
    mutationFn: () => podcasts.loadShow(feedUrl).then(podcasts.subscribeToShow),
    onSuccess() {
      if (navigation.isFocused()) navigation.navigate('ShowDetail', { feedUrl });
    },
  });

  if (isSubscribed) {
    return (
      <View accessible role="img" aria-label="Subscribed" style={styles.indicator}>
        <Icon icon={Check} color="primary" />
      </View>
    );
  }
  if (subscription.isPending) {
    return (
      <View style={styles.indicator}>
        <Spinner label="Subscribing" />
      </View>
    );
  }
  return (
    <IconButton
      icon={Plus}
      label={`Subscribe to ${title}`}
      color="primary"
      onPress={subscription.mutate}
    />
  );
}
