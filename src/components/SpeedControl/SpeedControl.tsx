import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { formatSpeed } from '../../playback/formatPlayback';
import { Chip } from '../Chip';
import { SpeedSheet, type SpeedSheetProps } from './SpeedSheet';

interface SpeedControlProps extends Omit<SpeedSheetProps, 'onClose'> {
  icon?: LucideIcon;
}

/** A chip that shows `speed` and opens the sheet that changes it. */
export function SpeedControl({ icon, ...sheetProps }: SpeedControlProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = formatSpeed(sheetProps.speed);

  return (
    <>
      <Chip
        icon={icon}
        label={label}
        accessibilityLabel={`Speed, ${label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SpeedSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
