import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { PurchasableTier } from '../../entitlements/billing';
import { describePurchase } from '../../entitlements/describeEntitlement';
import {
  createEntitlement,
  extendsEntitlement,
  getRemainingMs,
} from '../../entitlements/entitlement';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { useStyles } from './ProScreen.styles';
import { TierPicker } from './TierPicker';

const TIER_DURATIONS = { week: 'for a week', month: 'for a month', forever: 'forever' };

export function PurchaseOffer(): ReactNode {
  const styles = useStyles();
  const { entitlements, notices } = useServices();
  const entitlement = useEntitlement();
  const [chosenTier, setChosenTier] = useState<PurchasableTier>('forever');
  const selectedTier = isAvailable(chosenTier) ? chosenTier : 'forever';
  const purchaseNote = describePurchase(selectedTier, entitlement);
  const purchase = useCommand({
    mutationFn: (tier: PurchasableTier) => entitlements.purchaseTier(tier),
    onSuccess({ status }, tier) {
      if (status === 'completed') notices.showNotice(`PRO unlocked ${TIER_DURATIONS[tier]}`);
      if (status === 'failed') notices.showNotice('The purchase didn’t go through. Try again.');
    },
  });
  const restore = useCommand({
    mutationFn: () => entitlements.restorePurchases(),
    onSuccess(result) {
      if (result.status === 'failed') {
        notices.showNotice('Purchases couldn’t be restored. Try again.');
      }
      if (result.status !== 'completed') return;
      const hasPurchase = getRemainingMs(result.entitlement) > 0;
      notices.showNotice(hasPurchase ? 'Purchases restored' : 'No purchases to restore');
    },
  });

  /** A tier counts from its purchase, so buying the active or a shorter one would waste money. */
  function isAvailable(tier: PurchasableTier): boolean {
    const isActiveTier = entitlement.isProUnlocked && entitlement.tier === tier;
    const isLonger = extendsEntitlement(createEntitlement(tier), entitlement);
    return entitlements.isStoreConnected && isLonger && !isActiveTier;
  }

  return (
    <>
      <TierPicker selectedTier={selectedTier} isAvailable={isAvailable} onSelect={setChosenTier} />
      {purchaseNote !== null && (
        <Text variant="secondary" color="onSurfaceVariant" style={styles.note}>
          {purchaseNote}
        </Text>
      )}
      {entitlements.isStoreConnected ? (
        <View style={styles.purchaseActions}>
          <Button
            label={`Unlock ${TIER_DURATIONS[selectedTier]}`}
            isLoading={purchase.isPending}
            onPress={() => purchase.mutate(selectedTier)}
          />
          <Button
            variant="text"
            label="Restore purchases"
            isLoading={restore.isPending}
            onPress={restore.mutate}
          />
        </View>
      ) : (
        <Text variant="secondary" color="onSurfaceVariant" style={styles.note}>
          Purchases can’t be made or restored in this version. The short video unlocks all of PRO,
          as often as you like.
        </Text>
      )}
    </>
  );
}
