import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { createEntitlement, extendsEntitlement } from '../../entitlements/entitlement';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { ProTour, type ProTourProps } from './ProTour';

/** The rewarded video, which is the screen's main action when no store is connected. */
export function VideoOffer(): ReactNode {
  const { entitlements, notices } = useServices();
  const entitlement = useEntitlement();
  const [openTour, setOpenTour] = useState<ProTourProps | null>(null);
  const video = useCommand({
    mutationFn: () => entitlements.watchRewardedVideo(playTour),
    onSuccess({ status }) {
      if (status === 'completed') notices.showNotice('PRO unlocked for 8 hours');
      if (status === 'failed') notices.showNotice('The video couldn’t be played. Try again.');
    },
    onSettled: () => setOpenTour(null),
  });

  function playTour(): Promise<boolean> {
    return new Promise((resolve) => setOpenTour({ onEnd: resolve }));
  }

  const isTrialActive = entitlement.tier === 'trial8h' && entitlement.isProUnlocked;
  if (!isTrialActive && !extendsEntitlement(createEntitlement('trial8h'), entitlement)) return null;

  const control = { icon: Clapperboard, isDisabled: video.isPending, onPress: video.mutate };
  return (
    <>
      {entitlements.isStoreConnected ? (
        <Card>
          <ListRow
            {...control}
            title={isTrialActive ? 'Restart your 8 hours' : '8 hours free'}
            subtitle="Watch a short video, any time"
          />
        </Card>
      ) : (
        <Button
          {...control}
          label={
            isTrialActive ? 'Watch again to restart 8 hours' : 'Watch a video, get 8 hours free'
          }
        />
      )}
      {openTour && <ProTour {...openTour} />}
    </>
  );
}
