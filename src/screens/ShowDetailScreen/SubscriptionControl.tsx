import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Show } from '../../database/repositories/showRepository';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';

export function SubscriptionControl({ show }: { show: Show }): ReactNode {
  const navigation = useNavigation();
  const { library, podcasts } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const subscription = useCommand({ mutationFn: () => podcasts.subscribeToShow(show.id) });
  if (!show.subscribed) {
    return <Button variant="tonal" icon={Plus} label="Subscribe" onPress={subscription.mutate} />;
  }

  const syncWarning =
    show.accountId === null ? '' : ' Your sync service unsubscribes too, if it can.';
  return (
    <>
      <Button
        variant="tonal"
        icon={Check}
        label="Subscribed"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Unsubscribe from “${show.title}”?`}
          message={`Episodes in your Playlist stay. The rest are removed, with their downloads and progress.${syncWarning}`}
          confirmLabel="Unsubscribe"
          onConfirm={() => library.deleteFeeds([show.id]).then(navigation.goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
