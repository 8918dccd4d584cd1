import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { PurchasableTier } from '../../entitlements/billing';
import { useStyles } from './ProScreen.styles';

interface TierPickerProps {
  selectedTier: PurchasableTier;
  isAvailable: (tier: PurchasableTier) => boolean;
  onSelect: (tier: PurchasableTier) => void;
}

const TIER_OPTIONS = [
  { tier: 'week', label: 'Week', detail: '7 days' },
  { tier: 'month', label: 'Month', detail: '30 days' },
  { tier: 'forever', label: 'Forever', detail: 'One purchase' },
] as const;

export function TierPicker({ selectedTier, isAvailable, onSelect }: TierPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Length of PRO" style={styles.tiers}>
      {TIER_OPTIONS.map(({ tier, label, detail }) => {
        const isSelected = tier === selectedTier && isAvailable(tier);
        return (
          <Touchable
            key={tier}
            role="radio"
            aria-checked={isSelected}
            disabled={!isAvailable(tier)}
            onPress={() => onSelect(tier)}
            style={[styles.tier, isSelected && styles.selectedTier]}
          >
            <Text variant="headline">{label}</Text>
            <Text variant="metadata" color="onSurfaceVariant">
              {detail}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
