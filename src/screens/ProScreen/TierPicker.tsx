import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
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

/** Scaled with the font, so that the options wrap before their labels do. */
const MIN_OPTION_WIDTH = 88;

export function TierPicker({ selectedTier, isAvailable, onSelect }: TierPickerProps): ReactNode {
  const styles = useStyles();
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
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
            style={[styles.tier, { flexBasis }, isSelected && styles.selectedTier]}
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
